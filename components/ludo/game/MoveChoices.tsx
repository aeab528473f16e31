import { View } from 'react-native';
import { cn, Text, Touchable } from '@/components/ui';
import type { Seat } from '@/domain/ludo/board';
import { distinctMoves, outcomeOf, type Move, type Outcome } from '@/domain/ludo/moves';
import { describeChoice, type Audience } from '@/domain/ludo/narration';
import { TokenShape } from '../TokenShape';

const WORDS: Record<Outcome, string> = {
  capture: 'Capture',
  home: 'Home',
  enter: 'Enter',
  safe: 'Safe',
  advance: 'Move',
};

interface Props {
  moves: Move[];
  seat: Seat;
  audience: Audience;
  onMove: (token: number) => void;
}

/** The board's legal moves again, as large buttons that say what each one does. */
export function MoveChoices({ moves, seat, audience, onMove }: Props) {
  const choices = distinctMoves(moves);
  return (
    <View className="flex-row gap-2">
      {choices.map((move) => (
        <Touchable
          key={move.token}
          aria-label={describeChoice(audience, move)}
          className={cn(
            'min-h-[52px] grow items-center justify-center gap-x-1.5 rounded-card bg-tint',
            choices.length <= 2 && 'basis-0 flex-row',
          )}
          onPress={() => onMove(move.token)}
        >
          <TokenShape seat={seat} size={28} number={move.token + 1} />
          <Text
            variant="caption"
            tone="accent"
            maxFontSizeMultiplier={1.15}
            className="font-semibold"
          >
            {WORDS[outcomeOf(move)]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
