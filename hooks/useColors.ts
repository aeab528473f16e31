import { createContext, use } from 'react';
import { palettes, type Palette, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

/** The tokens as values, for whatever takes no class name: SVG, gradients, native controls. */
export function useColors(): Palette {
  return palettes[use(SchemeContext)];
}
