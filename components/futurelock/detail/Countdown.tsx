import { formatDuration } from 'date-fns/formatDuration';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { timeLeft } from '@/domain/futurelock/countdown';
import { SECOND } from '@/domain/time';
import { useServerTime } from '@/hooks/useServerTime';
import { useSession } from '@/hooks/useSession';

const UNITS = [
  ['days', 'days'],
  ['hours', 'hours'],
  ['minutes', 'min'],
  ['seconds', 'sec'],
] as const;

/** Shows no figures until the server has told the time, since the phone's own may be anything. */
export function Countdown({ opensAt }: { opensAt: number }) {
  const { clock } = useSession();
  const isKnown = useSyncExternalStore(clock.subscribe, clock.isMeasured);
  const left = timeLeft(opensAt, useServerTime(SECOND));
  // Without the seconds, so that a screen reader is not cut short by each tick.
  const spoken = `${formatDuration({ ...left, seconds: 0 }) || 'Under a minute'} to go`;

  return (
    <Card
      accessible
      role="timer"
      aria-label={isKnown ? spoken : 'The countdown needs a connection'}
      className="flex-row flex-wrap justify-evenly gap-x-2 rounded-sheet px-1"
    >
      {UNITS.map(([unit, label]) => (
        <View key={unit} className="items-center">
          <Text
            variant="display"
            tone="accent"
            maxFontSizeMultiplier={1.1}
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {isKnown ? String(left[unit]).padStart(2, '0') : '––'}
          </Text>
          <Text variant="micro" tone="muted" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
