import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ReasonField } from '@/components/people/ReasonField';
import {
  Button,
  EmptyState,
  FormField,
  FormScreen,
  InlineError,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { MAX_REPORT_NOTE_LENGTH } from '@/domain/people/report';
import { describeError } from '@/domain/refusal';
import { usePerson } from '@/hooks/people/usePerson';
import { useReportForm } from '@/hooks/people/useReportForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/types/routes';

export function ReportScreen({ navigation, route: { params } }: ScreenProps<'Report'>) {
  const { displayName } = usePerson(params.uid);
  const { control, submit, hasUnsentNote, isSending, isSent, error } = useReportForm(params);
  useDiscardGuard(hasUnsentNote, 'Discard this report?');
  const header = (
    <ScreenHeader title={params.message ? 'Report message' : `Report ${displayName}`} />
  );

  if (isSent) {
    return (
      <FormScreen
        header={header}
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title="Report sent."
          message={`A moderator will look at it. You can also block ${displayName} from their profile.`}
          action={{
            label: 'Open profile',
            onPress: () => navigation.replace('Profile', { uid: params.uid }),
          }}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      header={header}
      footer={
        <>
          <InlineError message={error && describeError(error)} />
          <Button label="Send report" busy={isSending} onPress={submit} />
        </>
      }
    >
      <Text variant="note" tone="muted" className="px-1">
        {params.message && 'A copy of the message goes to the moderators. '}
        {`${displayName} isn't told who reported them.`}
      </Text>
      <ReasonField control={control} />
      <FormField
        control={control}
        name="note"
        label="Note (optional)"
        multiline
        limit={MAX_REPORT_NOTE_LENGTH}
      />
    </FormScreen>
  );
}
