import { View } from 'react-native';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { Card, Text, Touchable } from '@/components/ui';
import type { Seat } from '@/domain/ludo/board';
import { FACES } from '@/domain/ludo/dice';
import { counted } from '@/domain/wording';
import { usePerson } from '@/hooks/people/usePerson';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useColors';
import { DieFace } from '../DieFace';
import { seatLooks } from '../seatLooks';

const TALLEST_BAR = 48;

interface Props {
  uid: string;
  seat: Seat;
  rolls: number[];
}

/** How often a player rolled each face, and their rolls in order. */
export function PlayerRolls({ uid, seat, rolls }: Props) {
  const navigation = useAppNavigation();
  const { displayName } = usePerson(uid);
  const backgroundColor = useColors()[seatLooks[seat].soft];
  const bars = FACES.map((face) => ({ face, count: rolls.filter((roll) => roll === face).length }));
  const most = Math.max(1, ...bars.map(({ count }) => count));

  return (
    <Card role="group" aria-label={`Rolls of ${displayName}`} className="gap-3">
      <Touchable
        className="-my-1.5 min-h-11 flex-row items-center gap-2.5"
        onPress={() => navigation.navigate('Profile', { uid })}
      >
        <PersonAvatar uid={uid} size={32} />
        <Text variant="strong" numberOfLines={1} className="flex-1 text-left">
          {displayName}
        </Text>
        <Text variant="caption" tone="muted">
          {counted(rolls.length, 'roll')}
        </Text>
      </Touchable>
      {rolls.length > 0 && (
        <>
          <View className="flex-row items-end gap-2">
            {bars.map(({ face, count }) => (
              <View
                key={face}
                accessible
                role="img"
                aria-label={`Rolls of ${face}: ${count}`}
                className="flex-1 items-center gap-1"
              >
                <Text variant="label">{count}</Text>
                <View
                  className="w-7 rounded-tail"
                  style={{ height: (count / most) * TALLEST_BAR, backgroundColor }}
                />
                <DieFace seat={seat} value={face} size={28} />
              </View>
            ))}
          </View>
          <Text selectable variant="caption" tone="muted" className="tabular-nums">
            {rolls.join(' ')}
          </Text>
        </>
      )}
    </Card>
  );
}
