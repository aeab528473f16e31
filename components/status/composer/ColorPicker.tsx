import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { STATUS_COLORS, type StatusColor } from '@/domain/status/status';
import { useColors } from '@/hooks/useColors';

interface Props {
  value: StatusColor;
  onChange: (color: StatusColor) => void;
}

export function ColorPicker({ value, onChange }: Props) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label="Background colour"
      className="-mx-2.5 flex-row justify-center"
    >
      {STATUS_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={color}
          aria-checked={color === value}
          className="h-11 w-11 items-center justify-center"
          onPress={() => onChange(color)}
        >
          <View
            className="h-8 w-8 items-center justify-center rounded-full"
            style={{ backgroundColor: colors[`canvas${color}`] }}
          >
            {color === value && <Icon icon={Check} tone="onPrimary" size={18} strokeWidth={3} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
