import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { Screen, ThemeScope } from '@/components/ui';

/** The black screen on which a photo or video is shown at full size. */
export function Stage({ children }: PropsWithChildren) {
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <Screen className="bg-media">{children}</Screen>
    </ThemeScope>
  );
}
