import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { Sheet, SheetAction } from '@/components/ui';
import type { Chat } from '@/domain/chat/conversation';
import { useGroupActions } from '@/hooks/chat/useGroupActions';
import { usePeople } from '@/hooks/people/usePerson';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface Props {
  group: Chat;
  memberId?: string;
  onClose: () => void;
}

/** What an admin can do about another member. */
export function MemberSheet({ group, memberId, onClose }: Props) {
  const navigation = useAppNavigation();
  const { promote, remove } = useGroupActions(group.id);
  const [member] = usePeople(memberId ? [memberId] : []);

  return (
    <Sheet visible={member !== undefined} title={member?.displayName ?? ''} onClose={onClose}>
      {member && (
        <>
          <SheetAction
            icon={UserRound}
            label="View profile"
            onPress={() => navigation.navigate('Profile', { uid: member.uid })}
          />
          {!group.adminIds.includes(member.uid) && (
            <SheetAction icon={ShieldCheck} label="Make admin" onPress={() => promote(member)} />
          )}
          <SheetAction
            danger
            icon={UserRoundMinus}
            label="Remove from group"
            onPress={() => remove(member)}
          />
        </>
      )}
    </Sheet>
  );
}
