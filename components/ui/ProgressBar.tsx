import { View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { cn } from './cn';
import { percentOf, progressRole, type ProgressProps } from './progress';

export function ProgressBar({
  value,
  label,
  tone = 'primary',
  className,
}: ProgressProps & { className?: string }) {
  const color = useColors()[tone];
  const percent = percentOf(value);
  return (
    <View
      {...progressRole(label, percent)}
      className={cn('h-1.5 overflow-hidden rounded-full', className)}
      style={{ backgroundColor: `${color}33` }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: color }}
      />
    </View>
  );
}
