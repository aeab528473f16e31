import { range } from 'es-toolkit/math/range';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { SEATS } from '@/domain/ludo/board';
import { TokenShape } from '../TokenShape';

const PIECES = range(8).flatMap(() => SEATS);

/** Spreads any number of pieces evenly, with no two on one line. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface PieceProps {
  index: number;
  time: SharedValue<number>;
  reach: number;
}

function Piece({ index, time, reach }: PieceProps) {
  const angle = index * GOLDEN_ANGLE;
  const distance = reach * Math.sqrt((index + 1) / PIECES.length);
  const flight = useAnimatedStyle(() => {
    const burst = 1 - (1 - time.get()) ** 4;
    return {
      opacity: interpolate(time.get(), [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance * burst },
        { translateY: Math.sin(angle) * distance * burst + reach * time.get() ** 3 },
        { rotate: `${(index % 2 ? 400 : -400) * time.get()}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, flight]}>
      <TokenShape seat={PIECES[index] ?? 0} size={22} />
    </Animated.View>
  );
}

/** One burst from the middle of its parent. With reduced motion it is over before it shows. */
export function Confetti({ reach }: { reach: number }) {
  const time = useSharedValue(0);
  useEffect(() => time.set(withTiming(1, { duration: 1800, easing: Easing.linear })), [time]);

  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center overflow-hidden"
    >
      {PIECES.map((_, index) => (
        <Piece key={index} index={index} time={time} reach={reach} />
      ))}
    </View>
  );
}
