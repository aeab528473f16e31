import { parseISO } from 'date-fns/parseISO';
import { Button, FormScreen, ProgressBar, ScreenHeader } from '@/components/ui';
import type { Letter } from '@/domain/futurelock/letter';
import type { Sending } from '@/features/futurelock/sending';
import { useRecipientName } from '@/hooks/futurelock/useCorrespondent';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatLongDate } from '@/utils/dates';
import { Caption } from '../Caption';
import { Envelope } from '../envelope/Envelope';

interface Props {
  letter: Letter;
  /** Null once it is sealed. */
  sending: Sending | null;
}

/** Takes the form's place, and with it goes the readable copy of the photo or video. */
export function SealingView({ letter, sending }: Props) {
  const navigation = useAppNavigation();
  const recipient = useRecipientName(letter.recipientId);
  const upload = sending?.kind === 'uploading' && sending;

  return (
    <FormScreen
      header={<ScreenHeader close title="New FutureLock" />}
      footer={
        upload ? (
          <Button label="Cancel" variant="neutral" onPress={upload.cancel} />
        ) : (
          <Button label="Done" busy={sending !== null} onPress={() => navigation.goBack()} />
        )
      }
      contentClassName="justify-center gap-6"
    >
      <Envelope />
      <Caption
        title={sending ? 'Sealing…' : 'Sealed'}
        note={`It opens for ${recipient} on ${formatLongDate(parseISO(letter.day))}.`}
      />
      {upload && <ProgressBar value={upload.progress} label="Uploading" className="mx-8" />}
    </FormScreen>
  );
}
