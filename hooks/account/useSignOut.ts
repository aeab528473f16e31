import LogOut from 'lucide-react-native/icons/log-out';
import { useClient } from '../useClient';
import { useConfirm } from '../useOverlays';
import { useSession } from '../useSession';

function warning(unsent: number): string {
  if (unsent === 0) return 'Your chats are erased from this device, and return when you sign in.';
  return unsent === 1
    ? "1 message hasn't been sent yet. If you sign out now, it is lost."
    : `${unsent} messages haven't been sent yet. If you sign out now, they are lost.`;
}

/** Gives a function that asks, and then signs out. */
export function useSignOut() {
  const { account } = useClient();
  const { chat } = useSession();
  const confirm = useConfirm();

  return async () => {
    const unsent = chat.unsentCount.get();
    const isSure = await confirm({
      icon: LogOut,
      title: 'Sign out?',
      message: warning(unsent),
      confirmLabel: unsent > 0 ? 'Sign out anyway' : 'Sign out',
      danger: unsent > 0,
    });
    if (isSure) await account.signOut();
  };
}
