import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { cn, Text, Touchable } from '@/components/ui';
import { useColors } from '@/hooks/useColors';

const discs = {
  plain: 'h-14 w-14 bg-call-control',
  accept: 'h-16 w-16 bg-success-fill',
  end: 'h-16 w-16 bg-danger-fill',
  close: 'h-16 w-16 bg-call-control',
};

const putDown = { transform: [{ rotate: '135deg' }] };

interface Props {
  icon: keyof typeof Ionicons.glyphMap;
  label: string;
  variant?: keyof typeof discs;
  /** Makes it a switch. */
  isOn?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function CallControl({ icon, label, variant = 'plain', isOn, ...press }: Props) {
  const colors = useColors();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      className="w-24 shrink items-center gap-1.5"
      {...press}
    >
      <View
        aria-hidden
        className={cn(
          'items-center justify-center rounded-full',
          discs[variant],
          isOn && 'bg-on-media',
        )}
      >
        <Ionicons
          name={icon}
          size={26}
          color={isOn ? colors.call : colors.onMedia}
          style={variant === 'end' && putDown}
        />
      </View>
      {/* Four captions share a narrow phone's width. */}
      <Text variant="micro" tone="onMedia" maxFontSizeMultiplier={1.35} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
