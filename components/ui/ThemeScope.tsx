import { mapValues } from 'es-toolkit/object/mapValues';
import { kebabCase } from 'es-toolkit/string/kebabCase';
import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { palettes, type Scheme } from '@/constants/theme';
import { SchemeContext } from '@/hooks/useColors';

const channelsOf = (hex: string) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');

const variables = mapValues(palettes, (palette) =>
  vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, hex]) => [`--${kebabCase(name)}`, channelsOf(hex)]),
    ),
  ),
);

/** Fills its parent, and draws all that is inside it in one scheme. */
export function ThemeScope({ scheme, children }: PropsWithChildren<{ scheme: Scheme }>) {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={variables[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
