import { View } from 'react-native';
import { isSameToken, type Move } from '@/domain/ludo/moves';
import { seatOf } from '@/domain/ludo/play';
import type { Scene } from '@/features/ludo/scene';
import { BoardArt } from './BoardArt';
import { BOARD_SPAN, pointOf } from './geometry';
import { MoveMarks } from './MoveMarks';
import { placeTokens } from './placement';
import { Token } from './Token';
import { TokenTargets } from './TokenTargets';

interface Props {
  scene: Scene;
  viewerId: string;
  size: number;
  /** The moves that the viewer may make now. */
  moves: Move[];
  onMove: (token: number) => void;
}

export function Board({ scene: { play, phase, step }, viewerId, size, moves, onMove }: Props) {
  const square = size / BOARD_SPAN;
  const underway = phase === 'acting' ? step?.move : undefined;
  const tokens = placeTokens(play, viewerId).map((token) => ({
    ...token,
    move: moves.find((move) => isSameToken(move, token)),
  }));

  return (
    <View style={{ width: size, height: size }}>
      <View accessible role="img" aria-label="Ludo board">
        <BoardArt
          size={size}
          playerCount={play.playerIds.length}
          nearSeat={seatOf(play, viewerId)}
        />
      </View>
      <View aria-hidden collapsable={false} className="absolute inset-0">
        {tokens.map(
          ({ move, ...token }) =>
            move && (
              <MoveMarks
                key={move.token}
                token={token}
                landing={pointOf(token.corner, move.to, move.token)}
                square={square}
              />
            ),
        )}
        {tokens.map(({ move, ...token }) => (
          <Token
            key={`${token.seat} ${token.token}`}
            {...token}
            square={square}
            isMovable={move !== undefined}
            underway={underway && isSameToken(underway, token) ? underway : undefined}
          />
        ))}
      </View>
      {moves.length > 0 && (
        <TokenTargets tokens={tokens.filter(({ move }) => move)} square={square} onMove={onMove} />
      )}
    </View>
  );
}
