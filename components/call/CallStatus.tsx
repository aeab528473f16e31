import type { ComponentProps } from 'react';
import { Text } from '@/components/ui';
import { SECOND } from '@/domain/time';
import type { CurrentCall } from '@/features/call/slice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServerTime } from '@/hooks/useServerTime';
import { formatDuration } from '@/utils/durations';
import { PHASE_NAMES } from './callWords';

type Look = ComponentProps<typeof Text>;

function Timer({ since, ...look }: Look & { since: number }) {
  // Ticks of a whole second would drift, and now and then skip a digit.
  const now = useServerTime(SECOND / 2);
  return (
    <Text role="timer" style={{ fontVariant: ['tabular-nums'] }} {...look}>
      {formatDuration((now - since) / SECOND)}
    </Text>
  );
}

/** The timer while the two can hear each other, and otherwise the reason why not. */
export function CallStatus({
  call: { phase, kind, answeredAt },
  ...look
}: Look & { call: CurrentCall }) {
  const words = phase === 'incoming' ? `Incoming ${kind} call` : PHASE_NAMES[phase];
  useAnnouncement(words);
  if (phase === 'connected' && answeredAt !== null) return <Timer since={answeredAt} {...look} />;
  return <Text {...look}>{words}</Text>;
}
