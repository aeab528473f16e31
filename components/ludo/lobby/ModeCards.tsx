import { View } from 'react-native';
import { cn, Text, Touchable } from '@/components/ui';
import { MODE_NAMES, MODES, type Mode } from '@/domain/ludo/play';
import { ModeArt } from './ModeArt';

const HINTS: Record<Mode, string> = { classic: '2 to 4 players', teamUp: '2 teams of 2' };

interface Props {
  /** Given, it makes the cards radio buttons. */
  chosen?: Mode;
  onChoose: (mode: Mode) => void;
}

export function ModeCards({ chosen, onChoose }: Props) {
  return (
    <View
      role={chosen ? 'radiogroup' : 'group'}
      aria-label="Mode"
      className="flex-row gap-2.5 px-4 pb-2.5"
    >
      {MODES.map((mode) => (
        <Touchable
          key={mode}
          role={chosen ? 'radio' : 'button'}
          aria-checked={chosen && mode === chosen}
          className={cn(
            'flex-1 items-center rounded-card border px-2 py-4',
            mode === chosen ? 'border-primary bg-tint' : 'border-line bg-card',
          )}
          onPress={() => onChoose(mode)}
        >
          <ModeArt mode={mode} size={28} />
          <Text variant="strong" className="pt-2 text-center">
            {MODE_NAMES[mode]}
          </Text>
          <Text variant="caption" tone="muted" className="text-center">
            {HINTS[mode]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
