import { Controller } from 'react-hook-form';
import { PollOptionFields } from '@/components/chat/poll/PollOptionFields';
import {
  Button,
  FormField,
  FormScreen,
  InlineError,
  RowGroup,
  ScreenHeader,
  SwitchRow,
} from '@/components/ui';
import { MAX_QUESTION_LENGTH } from '@/domain/chat/limits';
import { usePollForm } from '@/hooks/chat/usePollForm';
import type { ScreenProps } from '@/types/routes';

export function NewPollScreen({ route }: ScreenProps<'NewPoll'>) {
  const form = usePollForm(route.params.conversationId);
  return (
    <FormScreen
      header={<ScreenHeader close title="New poll" />}
      footer={
        <>
          <InlineError message={form.error} />
          <Button label="Send poll" busy={form.isSending} onPress={form.submit} />
        </>
      }
    >
      <FormField
        autoFocus
        control={form.control}
        name="text"
        label="Question"
        limit={MAX_QUESTION_LENGTH}
      />
      <PollOptionFields form={form} />
      <RowGroup>
        <Controller
          control={form.control}
          name="allowsSeveral"
          render={({ field }) => (
            <SwitchRow
              label="Allow several answers"
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </FormScreen>
  );
}
