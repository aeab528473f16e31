import { chatApi } from '@/domain/chat/api';
import type { Person } from '@/domain/people/person';
import { useAttempt } from '../useAttempt';
import { useConfirm } from '../useOverlays';
import { useSession } from '../useSession';

export function useGroupActions(conversationId: string) {
  const { call } = useSession();
  const attempt = useAttempt();
  const confirm = useConfirm();

  return {
    async promote({ uid, displayName }: Person) {
      const isSure = await confirm({
        title: `Make ${displayName} an admin?`,
        message: "Admins rename the group, and add and remove members. This can't be undone.",
        confirmLabel: 'Promote',
      });
      if (isSure) await attempt(call(chatApi.promoteMember, { conversationId, memberId: uid }));
    },

    async remove({ uid, displayName }: Person) {
      const isSure = await confirm({
        title: `Remove ${displayName}?`,
        message: 'They keep the messages they have, and get no new ones.',
        confirmLabel: 'Remove',
        danger: true,
      });
      if (isSure) await attempt(call(chatApi.removeMember, { conversationId, memberId: uid }));
    },

    async leave() {
      const isSure = await confirm({
        title: 'Leave this group?',
        message: 'You keep the messages you have. Only an admin can add you again.',
        confirmLabel: 'Leave',
        danger: true,
      });
      if (isSure) await attempt(call(chatApi.leaveGroup, { conversationId }));
    },
  };
}
