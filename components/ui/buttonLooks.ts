import type { Tone } from './Text';

export const buttonLooks = {
  primary: { ground: 'bg-primary', tone: 'onPrimary' },
  soft: { ground: 'bg-tint', tone: 'accent' },
  neutral: { ground: 'bg-sunken', tone: 'ink' },
  plain: { ground: 'bg-transparent', tone: 'accent' },
  danger: { ground: 'bg-danger-fill', tone: 'onPrimary' },
  dangerSoft: { ground: 'bg-danger-soft', tone: 'danger' },
  overMedia: { ground: 'bg-scrim/60', tone: 'onMedia' },
} satisfies Record<string, { ground: string; tone: Tone }>;

export type ButtonVariant = keyof typeof buttonLooks;
