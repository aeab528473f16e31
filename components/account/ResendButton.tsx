import { useMutation } from '@tanstack/react-query';
import { describeError } from '@/domain/refusal';
import { useCooldown } from '@/hooks/account/useCooldown';
import { formatDuration } from '@/utils/durations';
import { Button, useToast } from '../ui';

/** Gives a code time to arrive, since each new one voids the last. */
const COOLDOWN_SECONDS = 30;

export function ResendButton({ resend }: { resend(): Promise<unknown> }) {
  const toast = useToast();
  const { secondsLeft, restart } = useCooldown(COOLDOWN_SECONDS);
  const { mutate, isPending } = useMutation({
    mutationFn: () => resend(),
    onSuccess() {
      restart();
      toast('A new code is on its way.', 'success');
    },
    onError: (error) => toast(describeError(error), 'error'),
  });

  return (
    <Button
      variant="plain"
      label={
        secondsLeft > 0 ? `Send a new code in ${formatDuration(secondsLeft)}` : 'Send a new code'
      }
      disabled={secondsLeft > 0}
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}
