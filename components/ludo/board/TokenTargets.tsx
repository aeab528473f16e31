import { Pressable, View } from 'react-native';
import { Touchable } from '@/components/ui';
import { centredOn } from './geometry';
import type { PlacedToken } from './placement';

const THUMB = 48;
const pressed = 'rounded-full active:bg-scrim/30';

interface Props {
  tokens: PlacedToken[];
  square: number;
  onMove: (token: number) => void;
}

/**
 * Squares are half a thumb wide, so thumb-sized targets overlap. Each token's own outline lies over
 * all of them, and a tap on one token never moves its neighbour.
 */
export function TokenTargets({ tokens, square, onMove }: Props) {
  return (
    <View className="absolute inset-0">
      {tokens.map((placed) => (
        <Pressable
          key={`near ${placed.token}`}
          aria-hidden
          tabIndex={-1}
          className={pressed}
          style={centredOn(placed, THUMB, square)}
          onPress={() => onMove(placed.token)}
        />
      ))}
      {tokens.map((placed) => (
        <Touchable
          key={placed.token}
          aria-label={`Token ${placed.token + 1}`}
          className={pressed}
          style={centredOn(placed, placed.size * square, square)}
          onPress={() => onMove(placed.token)}
        />
      ))}
    </View>
  );
}
