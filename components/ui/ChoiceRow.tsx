import { CheckMark } from './CheckMark';
import { groupedRowClasses, RowLabel, type RowLabelProps } from './RowLabel';
import { Touchable } from './Touchable';

interface Props extends RowLabelProps {
  checked: boolean;
  onPress: () => void;
  /** A checkbox, where the default is a radio button. */
  multiple?: boolean;
  disabled?: boolean;
}

export function ChoiceRow({ checked, onPress, multiple, disabled, ...label }: Props) {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      disabled={disabled}
      className={groupedRowClasses}
      onPress={onPress}
    >
      <RowLabel {...label} />
      <CheckMark checked={checked} multiple={multiple} />
    </Touchable>
  );
}
