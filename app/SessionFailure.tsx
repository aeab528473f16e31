import { Button, ErrorState, Screen, useConfirm } from '@/components/ui';
import { describeError } from '@/domain/refusal';
import type { Identity } from '@/features/session/core';
import { useClient } from '@/hooks/useClient';

/** A damaged database fails every time, so there must be a way out besides trying again. */
export function SessionFailure({ identity, error }: { identity: Identity; error: unknown }) {
  const { sessions, account } = useClient();
  const confirm = useConfirm();

  async function signOut() {
    const isSure = await confirm({
      title: 'Sign out?',
      message: 'Your chats come back when you sign in. Drafts and unsent messages do not.',
      confirmLabel: 'Sign out',
      danger: true,
    });
    if (isSure) await account.signOut();
  }

  return (
    <Screen className="justify-center">
      <ErrorState
        title="Your chats didn't open"
        message={describeError(error)}
        className="pb-2"
        onRetry={() => void sessions.open(identity)}
      />
      <Button
        label="Sign out"
        variant="plain"
        size="small"
        className="self-center"
        onPress={signOut}
      />
    </Screen>
  );
}
