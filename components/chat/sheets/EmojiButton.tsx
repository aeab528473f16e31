import { cn, Text, Touchable } from '@/components/ui';

interface Props {
  emoji: string;
  label: string;
  className?: string;
  onPress: () => void;
}

export function EmojiButton({ emoji, label, className, onPress }: Props) {
  return (
    <Touchable
      aria-label={label}
      className={cn('size-11 items-center justify-center rounded-full', className)}
      onPress={onPress}
    >
      <Text allowFontScaling={false} className="text-[26px] leading-[34px]">
        {emoji}
      </Text>
    </Touchable>
  );
}
