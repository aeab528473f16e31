import { range } from 'es-toolkit/math/range';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button, FormField, IconButton } from '@/components/ui';
import { MAX_POLL_OPTIONS } from '@/domain/chat/limits';
import type { usePollForm } from '@/hooks/chat/usePollForm';

export function PollOptionFields({ form }: { form: ReturnType<typeof usePollForm> }) {
  const { control, optionCount, addOption, removeOption } = form;
  return (
    <>
      {range(optionCount).map((index) => (
        <View key={index} className="flex-row items-start gap-1">
          <FormField
            control={control}
            name={`options.${index}`}
            label={`Option ${index + 1}`}
            autoFocus={index > 1}
            className="flex-1"
          />
          {optionCount > 2 && (
            <IconButton
              icon={X}
              label={`Remove option ${index + 1}`}
              tone="muted"
              className="mt-8"
              onPress={() => removeOption(index)}
            />
          )}
        </View>
      ))}
      {optionCount < MAX_POLL_OPTIONS && (
        <Button
          label="Add an option"
          icon={Plus}
          variant="soft"
          size="small"
          className="self-start"
          onPress={addOption}
        />
      )}
    </>
  );
}
