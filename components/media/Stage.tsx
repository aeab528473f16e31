import { StatusBar } from 'expo-status-bar';
import type { ComponentProps } from 'react';
import { cn, Screen, ThemeScope } from '@/components/ui';

/** The black screen on which a photo or video is shown at full size. */
export function Stage({ className, ...props }: ComponentProps<typeof Screen>) {
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <Screen className={cn('bg-media', className)} {...props} />
    </ThemeScope>
  );
}
