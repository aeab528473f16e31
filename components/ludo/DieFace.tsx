import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Seat } from '@/domain/ludo/board';
import { useColors } from '@/hooks/useColors';
import { seatLooks } from './seatLooks';

/** Each pip's place, and the faces that have it. */
const PIPS = [
  { x: 0, y: 0, faces: [1, 3, 5] },
  { x: 1, y: -1, faces: [2, 3, 4, 5, 6] },
  { x: -1, y: 1, faces: [2, 3, 4, 5, 6] },
  { x: -1, y: -1, faces: [4, 5, 6] },
  { x: 1, y: 1, faces: [4, 5, 6] },
  { x: -1, y: 0, faces: [6] },
  { x: 1, y: 0, faces: [6] },
];

const QUESTION_MARK = 'M-6-6C-5-13 6.5-12.5 6.5-5.5C6.5-1 0-1 0 3.5M0 11v.1';

interface Props {
  seat: Seat;
  /** Null for a die that is yet to be rolled. */
  value: number | null;
  size: number;
}

export function DieFace({ seat, value, size }: Props) {
  const colors = useColors();
  const { color, ink } = seatLooks[seat];
  const side = { x: -20, y: -20, width: 40, rx: 10 };
  return (
    <Svg width={size} height={size} viewBox="-21.5 -20 43 43">
      <Rect {...side} height={43} fill={colors[color]} />
      <Rect {...side} height={43} fill={colors.scrim} fillOpacity={0.25} />
      <Rect {...side} height={40} fill={colors[color]} />
      {value === null ? (
        <Path
          d={QUESTION_MARK}
          fill="none"
          stroke={colors[ink]}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
      ) : (
        PIPS.filter(({ faces }) => faces.includes(value)).map(({ x, y }) => (
          <Circle key={`${x} ${y}`} cx={x * 9.5} cy={y * 10} r={3.8} fill={colors[ink]} />
        ))
      )}
    </Svg>
  );
}
