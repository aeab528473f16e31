import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface Props extends Omit<ActivityIndicatorProps, 'color'> {
  tone?: ColorName;
  label?: string;
}

export function Spinner({ tone = 'accent', label = 'Loading', ...props }: Props) {
  return <ActivityIndicator aria-label={label} color={useColors()[tone]} {...props} />;
}
