import { DefaultTheme, type Theme } from '@react-navigation/native';
import { use } from 'react';
import { SchemeContext, useColors } from './useColors';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: use(SchemeContext) === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.ink,
      border: colors.line,
      notification: colors.primary,
    },
  };
}
