import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, InlineError, Text, type Action } from '@/components/ui';
import { describeError } from '@/domain/refusal';
import { listNames } from '@/domain/wording';
import { usePeople } from '@/hooks/people/usePerson';

interface Props {
  pickedIds: string[];
  max: number;
  action: Action;
  error: Error | null;
}

/** Under a list of connections: who is picked, and the button that acts on them. */
export function PickerFooter({ pickedIds, max, action, error }: Props) {
  const names = usePeople(pickedIds.slice(0, 2)).map(({ displayName }) => displayName);
  // Above a keyboard, a small phone needs the caption's room for the list.
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);

  return (
    <View className="gap-2 border-t border-line bg-page px-4 py-3">
      {!isTyping && (
        <Text variant="caption" tone="muted" numberOfLines={2} className="text-center">
          {listNames(names, pickedIds.length) || `Pick up to ${max} of your connections.`}
        </Text>
      )}
      <InlineError message={error && describeError(error)} />
      <Button disabled={pickedIds.length === 0} {...action} />
    </View>
  );
}
