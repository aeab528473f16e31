import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface Props {
  icon: LucideIcon;
  tone?: ColorName;
  size?: number;
  strokeWidth?: number;
  filled?: boolean;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, tone = 'ink', size = 22, strokeWidth = 2, filled }: Props) {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Glyph color={color} fill={filled ? color : 'none'} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
