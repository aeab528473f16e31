import './interop';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type Appearance } from '@/constants/theme';
import { ThemeScope } from './ThemeScope';

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // The keyboard, pickers and menus are the system's, and follow the choice through this.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].page);
  }, [scheme]);

  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
