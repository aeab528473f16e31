import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { cn } from './cn';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  /** Also the placeholder, unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className, ...props }: Props) {
  return (
    <View
      className={cn(
        'flex-row items-center rounded-control border border-line bg-card pl-4',
        className,
      )}
    >
      <Icon icon={Search} tone="muted" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-[46px] flex-1 px-2.5 py-2"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear"
          tone="muted"
          size={24}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
