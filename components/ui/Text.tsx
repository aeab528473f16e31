import { Text as NativeText, type TextProps } from 'react-native';
import { cn } from './cn';

const variants = {
  display: 'text-display font-extrabold tracking-tight',
  title: 'text-title font-bold tracking-tight',
  heading: 'text-heading font-bold',
  strong: 'text-body font-semibold',
  body: 'text-body',
  label: 'text-label font-semibold',
  note: 'text-label',
  caption: 'text-caption',
  micro: 'text-micro',
};

const tones = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  onPrimary: 'text-on-primary',
  onInverse: 'text-on-inverse',
  onMedia: 'text-on-media',
  onMediaMuted: 'text-on-media-muted',
};

export type Tone = keyof typeof tones;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', className, ...props }: Props) {
  return <NativeText className={cn(variants[variant], tones[tone], className)} {...props} />;
}
