import { Button } from '@/components/ui';
import { usePerson } from '@/hooks/people/usePerson';
import { usePersonAction } from '@/hooks/people/usePersonAction';
import { useRelation } from '@/hooks/people/useRelation';
import { formatDayAndMonth } from '@/utils/dates';

interface Look {
  size?: 'regular' | 'small';
  className?: string;
}

const steps = {
  request: { label: 'Connect', spoken: 'Connect with', variant: 'primary' },
  accept: { label: 'Accept', spoken: 'Accept', variant: 'primary' },
  decline: { label: 'Decline', spoken: 'Decline', variant: 'neutral' },
  cancel: { label: 'Cancel', spoken: 'Cancel request to', variant: 'neutral' },
  unblock: { label: 'Unblock', spoken: 'Unblock', variant: 'neutral' },
} as const;

function StepButton({ step, uid, ...look }: Look & { step: keyof typeof steps; uid: string }) {
  const { displayName } = usePerson(uid);
  const { run, isPending, isDisabled } = usePersonAction(step, uid);
  const { spoken, ...button } = steps[step];
  return (
    <Button
      aria-label={`${spoken} ${displayName}`}
      busy={isPending}
      disabled={isDisabled}
      onPress={run}
      {...button}
      {...look}
    />
  );
}

/** The next step with someone, wherever the member stands with them. */
export function RelationButtons({
  uid,
  onMessage,
  ...look
}: Look & { uid: string; onMessage: () => void }) {
  const { displayName } = usePerson(uid);
  const relation = useRelation(uid);

  switch (relation.kind) {
    case 'self':
      return null;
    case 'none':
      return <StepButton step="request" uid={uid} {...look} />;
    case 'sent':
      return <StepButton step="cancel" uid={uid} {...look} />;
    case 'blocked':
      return <StepButton step="unblock" uid={uid} {...look} />;
    case 'incoming':
      return (
        <>
          <StepButton step="decline" uid={uid} {...look} />
          <StepButton step="accept" uid={uid} {...look} />
        </>
      );
    case 'waiting':
      return (
        <Button
          disabled
          variant="neutral"
          label={`Connect from ${formatDayAndMonth(relation.until)}`}
          {...look}
        />
      );
    case 'connected':
      return (
        <Button
          variant="soft"
          label="Message"
          aria-label={`Message ${displayName}`}
          onPress={onMessage}
          {...look}
        />
      );
  }
}
