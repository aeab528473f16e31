import { compact } from 'es-toolkit/array/compact';
import LogOut from 'lucide-react-native/icons/log-out';
import { hasContent } from '@/domain/futurelock/letter';
import { counted } from '@/domain/wording';
import { useClient } from '../useClient';
import { useConfirm } from '../useOverlays';
import { useSession } from '../useSession';

const ORDINARY = {
  message: 'This erases your chats, drafts and clips here. Chats return when you sign in.',
  confirmLabel: 'Sign out',
};

/** Gives a function that asks, with a warning of whatever is unsent, and then signs out. */
export function useSignOut() {
  const { account, reportError } = useClient();
  const { chat, futureLocks } = useSession();
  const confirm = useConfirm();

  return async () => {
    const hasDraft = await futureLocks.drafts.read().then(hasContent, reportError);
    const queued = chat.unsentCount.get();
    const unsent = compact([
      queued > 0 && counted(queued, 'unsent message'),
      hasDraft === true && 'an unsent FutureLock',
    ]);
    const warning = {
      message: `If you sign out now, you lose ${unsent.join(' and ')}.`,
      confirmLabel: 'Sign out anyway',
      danger: true,
    };
    const question = unsent.length > 0 ? warning : ORDINARY;
    if (await confirm({ icon: LogOut, title: 'Sign out?', ...question })) await account.signOut();
  };
}
