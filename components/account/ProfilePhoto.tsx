import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useProfilePhoto } from '@/hooks/account/useProfilePhoto';
import { MediaSourceActions } from '../media/MediaSourceActions';
import { PersonAvatar } from '../people/PersonAvatar';
import { IconButton, Sheet, SheetAction } from '../ui';

export function ProfilePhoto({ uid, hasPhoto }: { uid: string; hasPhoto: boolean }) {
  const { picker, remove, isBusy } = useProfilePhoto();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <View className="rounded-full bg-page p-1">
      <PersonAvatar uid={uid} size={128} />
      <IconButton
        icon={Camera}
        label={hasPhoto ? 'Change photo' : 'Add a photo'}
        variant="primary"
        size={38}
        busy={isBusy}
        className="absolute bottom-0 right-0 bg-page"
        onPress={() => setIsChoosing(true)}
      />
      <Sheet visible={isChoosing} title="Profile photo" onClose={() => setIsChoosing(false)}>
        <MediaSourceActions picker={picker} />
        {hasPhoto && <SheetAction icon={Trash} label="Remove photo" danger onPress={remove} />}
      </Sheet>
    </View>
  );
}
