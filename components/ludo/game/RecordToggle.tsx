import { View } from 'react-native';
import { cn, Text, Touchable } from '@/components/ui';

export function RecordToggle({ isOn, onToggle }: { isOn: boolean; onToggle: () => void }) {
  return (
    <Touchable
      role="switch"
      aria-label="Record"
      aria-checked={isOn}
      className={cn(
        'min-h-11 flex-row items-center gap-2 rounded-full px-3.5',
        isOn ? 'bg-danger-soft' : 'bg-sunken',
      )}
      onPress={onToggle}
    >
      <View className={cn('h-3 w-3 bg-danger-fill', isOn ? 'rounded-sm' : 'rounded-full')} />
      <Text variant="label" tone={isOn ? 'danger' : 'ink'} maxFontSizeMultiplier={1.15}>
        {isOn ? 'REC' : 'Record'}
      </Text>
    </Touchable>
  );
}
