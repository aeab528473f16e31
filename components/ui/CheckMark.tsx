import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { cn } from './cn';
import { Icon } from './Icon';

/** Only the mark. The row around it takes the press and the role. */
export function CheckMark({ checked, multiple }: { checked: boolean; multiple?: boolean }) {
  return (
    <View
      className={cn(
        'h-6 w-6 items-center justify-center border-2',
        multiple ? 'rounded-lg' : 'rounded-full',
        checked ? 'border-primary bg-primary' : 'border-line-strong',
      )}
    >
      {checked && multiple && <Icon icon={Check} tone="onPrimary" size={16} strokeWidth={3} />}
      {checked && !multiple && <View className="h-2.5 w-2.5 rounded-full bg-on-primary" />}
    </View>
  );
}
