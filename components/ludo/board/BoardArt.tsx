import Svg, { Rect } from 'react-native-svg';
import { SEATS, type Seat } from '@/domain/ludo/board';
import { seatsFor } from '@/domain/ludo/play';
import { useColors } from '@/hooks/useColors';
import { BoardCorner } from './BoardCorner';
import { BOARD_SPAN } from './geometry';

const EDGE = -BOARD_SPAN / 2;

interface Props {
  size: number;
  playerCount: number;
  /** Drawn at the bottom left. */
  nearSeat: Seat;
}

/** The empty board. Its props are plain numbers, so no move draws it again. */
export function BoardArt({ size, playerCount, nearSeat }: Props) {
  const { board } = useColors();
  return (
    <Svg width={size} height={size} viewBox={`${EDGE} ${EDGE} ${BOARD_SPAN} ${BOARD_SPAN}`}>
      <Rect x={EDGE} y={EDGE} width={BOARD_SPAN} height={BOARD_SPAN} rx={1.05} fill={board} />
      {SEATS.map((seat) => (
        <BoardCorner
          key={seat}
          seat={seat}
          corner={seat - nearSeat}
          isTaken={seatsFor(playerCount).includes(seat)}
        />
      ))}
    </Svg>
  );
}
