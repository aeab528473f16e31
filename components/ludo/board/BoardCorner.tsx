import { range } from 'es-toolkit';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { BASE, HOME, QUARTER, STAR, TOKENS_EACH, TRACK_END, type Seat } from '@/domain/ludo/board';
import { useColors } from '@/hooks/useColors';
import { seatLooks } from '../seatLooks';
import { pointOf, ringPoint, YARD, type Point } from './geometry';

const STAR_PATH =
  'M0-.29L.085-.095.295-.075.137.066.183.273 0 .165-.183.273-.137.066-.295-.075-.085-.095z';
const ARROW_PATH = 'M-.19.09L0-.1.19.09';
const HOME_PATH = 'M0 .24L1.12 1.34H-1.12z';

/** The two before the start are drawn here, so that the arrow into the column lies on top. */
const PLAIN_SQUARES = [...range(1, QUARTER - 2), TRACK_END - 1, TRACK_END];

const at = ({ x, y }: Point) => `translate(${x} ${y})`;

const rounded = ({ x, y }: Point, side = 0.9, rx = 0.2) => ({
  x: x - side / 2,
  y: y - side / 2,
  width: side,
  height: side,
  rx,
});

/** A quarter of the board: one seat's yard, stretch of the ring, home column and home. */
export function BoardCorner({
  seat,
  corner,
  isTaken,
}: {
  seat: Seat;
  corner: number;
  isTaken: boolean;
}) {
  const colors = useColors();
  const look = seatLooks[seat];
  const soft = colors[look.soft];
  const strong = isTaken ? colors[look.color] : soft;
  // The seat's own tokens must stand out on its column and its home.
  const paleness = isTaken ? 0.42 : 1;
  const arrow = { d: ARROW_PATH, fill: 'none', strokeWidth: 0.11 };

  return (
    <G transform={`rotate(${corner * 90})`} strokeLinejoin="round" strokeLinecap="round">
      <Rect {...rounded(YARD, 5.8, 0.8)} fill={strong} />
      <Rect
        {...rounded(YARD, 4.4, 1.1)}
        fill={colors.boardSquare}
        fillOpacity={isTaken ? 1 : 0.5}
      />
      {range(TOKENS_EACH).map((token) => (
        <Circle key={token} transform={at(pointOf(0, BASE, token))} r={0.84} fill={soft} />
      ))}

      <Rect {...rounded(ringPoint(0))} fill={strong} />
      <Path
        {...arrow}
        transform={at(ringPoint(0))}
        stroke={colors[isTaken ? look.ink : look.color]}
      />
      {PLAIN_SQUARES.map((square) => (
        <Rect
          key={square}
          {...rounded(ringPoint(square))}
          fill={colors.boardSquare}
          stroke={colors.boardLine}
          strokeWidth={0.03}
        />
      ))}
      <Path
        d={STAR_PATH}
        transform={`${at(ringPoint(STAR))} rotate(${corner * -90})`}
        fill={colors.boardMark}
        stroke={colors.boardMark}
        strokeWidth={0.06}
      />

      {isTaken && <Path {...arrow} transform={at(pointOf(0, TRACK_END))} stroke={strong} />}
      {range(TRACK_END + 1, HOME).map((position) => (
        <Rect
          key={position}
          {...rounded(pointOf(0, position))}
          fill={strong}
          fillOpacity={paleness}
        />
      ))}
      <Path d={HOME_PATH} fill={strong} stroke={strong} strokeWidth={0.22} opacity={paleness} />
    </G>
  );
}
