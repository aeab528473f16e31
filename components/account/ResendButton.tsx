import { useCooldown } from '@/hooks/account/useCooldown';
import { useAction } from '@/hooks/useAction';
import { formatDuration } from '@/utils/durations';
import { Button, Text, useToast } from '../ui';

/** Gives a code time to arrive, since each new one voids the last. */
const COOLDOWN_SECONDS = 30;

export function ResendButton({ resend }: { resend(): Promise<unknown> }) {
  const toast = useToast();
  const { secondsLeft, restart } = useCooldown(COOLDOWN_SECONDS);
  const { run, isPending } = useAction(async () => {
    await resend();
    restart();
    toast('A new code is on its way.', 'success');
  });

  if (secondsLeft > 0) {
    return (
      <Text variant="note" tone="muted" className="py-4 text-center">
        You can ask for a new code in {formatDuration(secondsLeft)}.
      </Text>
    );
  }
  return <Button variant="plain" label="Send a new code" busy={isPending} onPress={() => run()} />;
}
