import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title?: string;
  actions?: ReactNode;
  /** In place of going back one screen. */
  onBack?: () => void;
  /** A cross in place of the arrow, for a composer or a viewer. */
  close?: boolean;
  className?: string;
}

/** A pushed screen's bar. Children stand where the title would. */
export function ScreenHeader({ title, actions, onBack, close, className, children }: Props) {
  const navigation = useNavigation();
  return (
    <View
      className={cn(
        'min-h-14 flex-row items-center gap-1 border-b border-line py-1 pl-1 pr-2',
        className,
      )}
    >
      <IconButton
        icon={close ? X : ChevronLeft}
        label={close ? 'Close' : 'Back'}
        tone="ink"
        size={48}
        onPress={() => (onBack ? onBack() : navigation.goBack())}
      />
      <View className="flex-1">
        {title ? (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            className="text-left"
          >
            {title}
          </Text>
        ) : null}
        {children}
      </View>
      {actions}
    </View>
  );
}
