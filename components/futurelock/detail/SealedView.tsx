import { Button, FormScreen, InlineError, OfflineBanner } from '@/components/ui';
import type { Lock } from '@/domain/futurelock/lock';
import type { Opening } from '@/hooks/futurelock/useOpening';
import { useSession } from '@/hooks/useSession';
import { Caption } from '../Caption';
import { Envelope } from '../envelope/Envelope';
import { noteOn, standingOf } from '../wording';
import { Countdown } from './Countdown';
import { DeleteButton } from './DeleteButton';
import { LockHeader } from './LockHeader';

export function SealedView({ lock, opening }: { lock: Lock; opening: Opening }) {
  const { uid } = useSession();
  const isLocked = lock.state === 'locked';
  const isOpening = opening.content !== undefined;
  const isRecipient = lock.recipientId === uid;
  const canOpen = isRecipient ? !isLocked : lock.state === 'opened';
  // The recipient's words stand still while the envelope opens.
  const title = standingOf(isRecipient ? { ...lock, openedAt: null } : lock, uid);

  const openButton = (
    <>
      <InlineError message={opening.error} />
      <Button
        label="Break the seal"
        busy={opening.isFetching}
        disabled={isOpening}
        onPress={opening.open}
      />
    </>
  );
  const deleteButton = isLocked && lock.senderId === uid && <DeleteButton lockId={lock.id} />;

  return (
    <FormScreen
      header={<LockHeader lock={lock} />}
      footer={canOpen ? openButton : deleteButton}
      contentClassName="justify-center gap-6"
    >
      <OfflineBanner />
      <Envelope isOpening={isOpening} onOpened={opening.finishUnsealing} />
      <Caption title={title} note={noteOn(lock, uid)} />
      {isLocked && <Countdown opensAt={lock.opensAt} />}
    </FormScreen>
  );
}
