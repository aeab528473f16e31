import { View } from 'react-native';
import { GroupPhotoButton } from '@/components/chat/group/GroupPhotoButton';
import { PickerFooter } from '@/components/chat/group/PickerFooter';
import { ConnectionPicker } from '@/components/people/ConnectionPicker';
import { Avatar, FormField, Screen, ScreenHeader } from '@/components/ui';
import { MAX_GROUP_NAME_LENGTH, MAX_GROUP_SIZE } from '@/domain/chat/limits';
import { useNewGroup } from '@/hooks/chat/useNewGroup';
import { useMediaUri } from '@/hooks/media/useMediaUri';

const ROOM = MAX_GROUP_SIZE - 1;

export function NewGroupScreen() {
  const { control, memberIds, setMemberIds, photo, setPhoto, create, isCreating, error } =
    useNewGroup();
  const { uri } = useMediaUri(photo ?? null);

  return (
    <Screen avoidKeyboard>
      <ScreenHeader title="New group" />
      <View className="flex-row items-start gap-4 px-4 pt-4">
        <GroupPhotoButton hasPhoto={photo !== undefined} onChange={setPhoto}>
          <Avatar group name="" uri={uri} size={76} />
        </GroupPhotoButton>
        <FormField
          control={control}
          name="name"
          label="Group name"
          limit={MAX_GROUP_NAME_LENGTH}
          className="flex-1"
        />
      </View>
      <ConnectionPicker selected={memberIds} max={ROOM} onChange={setMemberIds} />
      <PickerFooter
        pickedIds={memberIds}
        max={ROOM}
        error={error}
        action={{ label: 'Create group', busy: isCreating, onPress: create }}
      />
    </Screen>
  );
}
