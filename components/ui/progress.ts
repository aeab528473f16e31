import { clamp } from 'es-toolkit/math/clamp';
import type { ViewProps } from 'react-native';
import type { ColorName } from '@/constants/theme';

export interface ProgressProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: ColorName;
}

export const percentOf = (value: number) => Math.round(clamp(value || 0, 0, 1) * 100);

export const progressRole = (label: string, percent: number): ViewProps => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': percent,
});
