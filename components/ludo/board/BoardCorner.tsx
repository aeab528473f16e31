import { range } from 'es-toolkit/math/range';
import { G, Path } from 'react-native-svg';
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

/** Rounded squares in one path, since a phone makes a view of each shape. */
function squares(centres: Point[], side = 0.9, radius = 0.2): string {
  const edge = side - 2 * radius;
  const bend = (x: number, y: number) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  const outline =
    `h${edge}${bend(1, 1)}v${edge}${bend(-1, 1)}` +
    `h${-edge}${bend(-1, -1)}v${-edge}${bend(1, -1)}z`;
  return centres.map(({ x, y }) => `M${x - edge / 2} ${y - side / 2}${outline}`).join('');
}

const SOCKETS = range(TOKENS_EACH).map((token) => pointOf(0, BASE, token));
const PATHS = {
  yard: squares([YARD], 5.8, 0.8),
  lawn: squares([YARD], 4.4, 1.1),
  sockets: squares(SOCKETS, 1.68, 0.84),
  start: squares([ringPoint(0)]),
  ring: squares(PLAIN_SQUARES.map(ringPoint)),
  column: squares(range(TRACK_END + 1, HOME).map((position) => pointOf(0, position))),
};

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
      <Path d={PATHS.yard} fill={strong} />
      <Path d={PATHS.lawn} fill={colors.boardSquare} fillOpacity={isTaken ? 1 : 0.5} />
      <Path d={PATHS.sockets} fill={soft} />

      <Path d={PATHS.start} fill={strong} />
      <Path
        {...arrow}
        transform={at(ringPoint(0))}
        stroke={colors[isTaken ? look.ink : look.color]}
      />
      <Path d={PATHS.ring} fill={colors.boardSquare} stroke={colors.boardLine} strokeWidth={0.03} />
      <Path
        d={STAR_PATH}
        transform={`${at(ringPoint(STAR))} rotate(${corner * -90})`}
        fill={colors.boardMark}
        stroke={colors.boardMark}
        strokeWidth={0.06}
      />

      {isTaken && <Path {...arrow} transform={at(pointOf(0, TRACK_END))} stroke={strong} />}
      <Path d={PATHS.column} fill={strong} fillOpacity={paleness} />
      <Path d={HOME_PATH} fill={strong} stroke={strong} strokeWidth={0.22} opacity={paleness} />
    </G>
  );
}
