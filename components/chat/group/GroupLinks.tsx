import Images from 'lucide-react-native/icons/images';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { LinkRow, RowGroup } from '@/components/ui';
import type { Chat } from '@/domain/chat/conversation';
import { MAX_GROUP_SIZE } from '@/domain/chat/limits';
import { GROUP_IS_FULL } from '@/domain/chat/schemas';
import { useGroupActions } from '@/hooks/chat/useGroupActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { RenameRow } from './RenameRow';

export function GroupLinks({ group, isAdmin }: { group: Chat; isAdmin: boolean }) {
  const navigation = useAppNavigation();
  const { leave } = useGroupActions(group.id);
  const inGroup = { conversationId: group.id };
  const isFull = group.memberIds.length >= MAX_GROUP_SIZE;

  return (
    <RowGroup>
      {isAdmin && <RenameRow group={group} />}
      {isAdmin && (
        <LinkRow
          icon={UserRoundPlus}
          label="Add members"
          description={isFull ? GROUP_IS_FULL : undefined}
          disabled={isFull}
          onPress={() => navigation.navigate('AddMembers', inGroup)}
        />
      )}
      <LinkRow
        icon={Images}
        label="Photos and videos"
        onPress={() => navigation.navigate('Gallery', inGroup)}
      />
      {group.isMember && <LinkRow danger icon={LogOut} label="Leave group" onPress={leave} />}
    </RowGroup>
  );
}
