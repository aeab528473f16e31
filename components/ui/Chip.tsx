import type { ComponentProps } from 'react';
import { Button } from './Button';
import { cn } from './cn';

interface Props extends Omit<ComponentProps<typeof Button>, 'variant' | 'size'> {
  /** Given, true or false, it makes the chip one of a set of radio buttons. */
  selected?: boolean;
}

export function Chip({ selected, className, ...props }: Props) {
  return (
    <Button
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      size="small"
      variant={selected ? 'soft' : 'neutral'}
      className={cn('border', selected ? 'border-primary' : 'border-line bg-card', className)}
      {...props}
    />
  );
}
