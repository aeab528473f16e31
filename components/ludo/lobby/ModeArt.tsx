import { View } from 'react-native';
import { Text } from '@/components/ui';
import { SEATS, type Seat } from '@/domain/ludo/board';
import type { Mode } from '@/domain/ludo/play';
import { TokenShape } from '../TokenShape';

export function ModeArt({ mode, size }: { mode: Mode; size: number }) {
  const group = (seats: readonly Seat[], overlap: number) =>
    seats.map((seat) => (
      <View key={seat} style={{ marginHorizontal: -size * overlap }}>
        <TokenShape seat={seat} size={size} />
      </View>
    ));

  return (
    <View aria-hidden className="flex-row items-center">
      {mode === 'classic' ? (
        group(SEATS, 0.04)
      ) : (
        <>
          {group([0, 2], 0.16)}
          <Text
            variant="micro"
            tone="muted"
            allowFontScaling={false}
            className="px-2.5 font-extrabold"
          >
            vs
          </Text>
          {group([1, 3], 0.16)}
        </>
      )}
    </View>
  );
}
