import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceRow, InlineError, RowGroup } from '@/components/ui';
import { REPORT_REASONS, type Complaint } from '@/domain/people/report';

const labels: Record<Complaint['reason'], string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  inappropriate: 'Inappropriate content',
  other: 'Other',
};

export function ReasonField({ control }: { control: Control<Complaint> }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'reason' });

  return (
    <View className="gap-2">
      <RowGroup role="radiogroup" title="Reason">
        {REPORT_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            label={labels[reason]}
            checked={value === reason}
            onPress={() => onChange(reason)}
          />
        ))}
      </RowGroup>
      <InlineError message={error?.message} />
    </View>
  );
}
