import { cn } from './cn';
import { Text } from './Text';

export function SectionTitle({ title, className }: { title: string; className?: string }) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone="muted"
      className={cn('px-5 pb-2 pt-3', className)}
    >
      {title}
    </Text>
  );
}
