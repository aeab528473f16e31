import { extendTailwindMerge } from 'tailwind-merge';
import { corners, typeScale } from '@/constants/theme';

/** Joins class names. Of two that set the same thing, the later wins. */
export const cn = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(corners) },
    classGroups: { 'font-size': [{ text: Object.keys(typeScale) }] },
  },
});
