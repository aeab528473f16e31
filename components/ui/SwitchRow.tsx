import { Switch, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { groupedRowClasses, RowLabel, type RowLabelProps } from './RowLabel';

interface Props extends RowLabelProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onValueChange, disabled, ...label }: Props) {
  const colors = useColors();
  const paint = {
    trackColor: { true: colors.primary, false: colors.lineStrong },
    thumbColor: colors.onPrimary,
    activeThumbColor: colors.onPrimary,
  };
  return (
    <View className={groupedRowClasses}>
      <RowLabel {...label} />
      <Switch
        aria-label={label.label}
        value={value}
        disabled={disabled}
        hitSlop={12}
        onValueChange={onValueChange}
        {...paint}
      />
    </View>
  );
}
