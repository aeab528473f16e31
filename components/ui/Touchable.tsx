import { Pressable, type PressableProps } from 'react-native';
import { cn } from './cn';

/** The base of all that can be tapped: a button to screen readers, dimmed while it is held. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={cn('active:opacity-60', props.disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
