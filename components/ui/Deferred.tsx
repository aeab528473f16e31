import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsPastFirstFrame } from '@/hooks/useIsPastFirstFrame';

/** Its children follow a screen's first frame. Until then, `className` keeps their place. */
export function Deferred({ className, children }: PropsWithChildren<{ className: string }>) {
  return useIsPastFirstFrame() ? children : <View className={className} />;
}
