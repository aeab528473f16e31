import { clamp } from 'es-toolkit/math/clamp';
import { ProgressRing, Text } from '@/components/ui';
import { TURN_TIME } from '@/domain/ludo/game';
import { SECOND } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServerTime } from '@/hooks/useServerTime';

const HURRY_SECONDS = 10;

export function Countdown({ deadline, isOwn }: { deadline: number; isOwn: boolean }) {
  const left = clamp(deadline - useServerTime(SECOND / 2), 0, TURN_TIME);
  const seconds = Math.ceil(left / SECOND);
  const isShort = seconds <= HURRY_SECONDS;
  useAnnouncement(isOwn && isShort ? `${HURRY_SECONDS} seconds left.` : null);

  return (
    <ProgressRing
      value={left / TURN_TIME}
      label={`${seconds} seconds left`}
      tone={isShort ? 'danger' : 'accent'}
      size={44}
      thickness={4}
    >
      <Text aria-hidden variant="label" tone={isShort ? 'danger' : 'ink'} allowFontScaling={false}>
        {seconds}
      </Text>
    </ProgressRing>
  );
}
