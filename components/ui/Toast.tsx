import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { cn } from './cn';
import { Icon } from './Icon';
import type { ToastKind } from '@/hooks/useOverlays';
import { Text } from './Text';

const icons = { info: Info, success: CircleCheck, error: CircleAlert };

const readingTimeMs = (message: string) => 2500 + 50 * message.length;

interface Props {
  message: string;
  kind: ToastKind;
  onDone: () => void;
}

/** Sits below the header, where no keyboard, composer or sheet covers it, and lets taps through. */
export function Toast({ message, kind, onDone }: Props) {
  const { top } = useSafeAreaInsets();
  const finish = useEffectEvent(onDone);
  const tone = kind === 'error' ? 'onPrimary' : 'onInverse';

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => finish(), readingTimeMs(message));
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View className="absolute inset-x-4" style={{ top: top + 68, pointerEvents: 'none' }}>
      <Animated.View entering={FadeInUp.duration(180)}>
        <View
          role={kind === 'error' ? 'alert' : 'status'}
          className={cn(
            'max-w-full flex-row items-center gap-2.5 self-center rounded-control px-4 py-3',
            kind === 'error' ? 'bg-danger-fill' : 'bg-inverse',
          )}
        >
          <Icon icon={icons[kind]} tone={tone} size={18} />
          <Text variant="note" tone={tone} className="shrink font-medium">
            {message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
