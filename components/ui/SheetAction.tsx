import { RowLabel, type RowLabelProps } from './RowLabel';
import { useAfterSheet } from './Sheet';
import { Touchable } from './Touchable';

interface Props extends RowLabelProps {
  /** Runs after the Sheet has closed, so it may open a picker, a dialog or another sheet. */
  onPress: () => void;
  /** Runs it at once, and leaves the sheet up. */
  keepOpen?: boolean;
  disabled?: boolean;
}

export function SheetAction({ onPress, keepOpen, disabled, ...label }: Props) {
  const afterSheet = useAfterSheet();
  return (
    <Touchable
      disabled={disabled}
      className="min-h-14 flex-row items-center gap-3 py-2"
      onPress={() => (keepOpen ? onPress() : afterSheet(onPress))}
    >
      <RowLabel {...label} />
    </Touchable>
  );
}
