import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Trash from 'lucide-react-native/icons/trash';
import { useFormState } from 'react-hook-form';
import {
  Button,
  FormField,
  FormScreen,
  IconButton,
  InlineError,
  OfflineBanner,
  ScreenHeader,
} from '@/components/ui';
import { hasContent, type Letter } from '@/domain/futurelock/letter';
import { MAX_LOCK_TEXT_LENGTH } from '@/domain/futurelock/lock';
import { useComposer } from '@/hooks/futurelock/useComposer';
import { useSealing } from '@/hooks/futurelock/useSealing';
import { AttachmentField } from './AttachmentField';
import { DayField } from './DayField';
import { RecipientField } from './RecipientField';
import { SealingView } from './SealingView';

export function LetterForm({ stored, suggestedId }: { stored: Letter; suggestedId?: string }) {
  const composer = useComposer(stored);
  const { form, letter, change } = composer;
  const { errors } = useFormState({ control: form.control });
  const { seal, sending, isSealed, error } = useSealing(composer);
  if (sending || isSealed)
    return <SealingView letter={letter} sending={isSealed ? null : sending} />;

  const discard = hasContent(letter) && (
    <IconButton
      icon={Trash}
      label="Discard draft"
      tone="muted"
      disabled={composer.isAttaching}
      onPress={composer.discard}
    />
  );
  return (
    <FormScreen
      header={<ScreenHeader close title="New FutureLock" actions={discard} />}
      footer={
        <>
          <InlineError message={error} />
          <Button
            label="Seal it"
            icon={LockKeyhole}
            disabled={composer.isAttaching}
            onPress={seal}
          />
        </>
      }
    >
      <OfflineBanner />
      <RecipientField
        recipientId={letter.recipientId}
        suggestedId={suggestedId}
        onChange={(recipientId) => change({ recipientId })}
      />
      <DayField day={letter.day} error={errors.day?.message} onChange={(day) => change({ day })} />
      <FormField
        control={form.control}
        name="text"
        label="Message"
        placeholder="By the time you read this…"
        hint="Your draft is kept on this phone, encrypted."
        multiline
        limit={MAX_LOCK_TEXT_LENGTH}
        inputClassName="min-h-44"
        onChangeText={composer.save}
      />
      <AttachmentField composer={composer} />
    </FormScreen>
  );
}
