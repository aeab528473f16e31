import { Badge } from './Badge';
import { Card } from './Card';
import { cn } from './cn';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Key extends string> {
  tabs: readonly { key: Key; label: string; count?: number }[];
  value: Key;
  onChange: (key: Key) => void;
  className?: string;
}

/** In large type the tabs wrap to a second line, so that no label is cut. */
export function SegmentedTabs<Key extends string>({
  tabs,
  value,
  onChange,
  className,
}: Props<Key>) {
  return (
    <Card role="tablist" className={cn('flex-row flex-wrap p-1', className)}>
      {tabs.map(({ key, label, count = 0 }) => {
        const selected = key === value;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={selected}
            className={cn(
              'min-h-11 grow flex-row items-center justify-center gap-1 rounded-segment px-1.5 py-1',
              selected && 'bg-tint',
            )}
            onPress={() => onChange(key)}
          >
            <Text variant="caption" tone={selected ? 'accent' : 'muted'} className="font-semibold">
              {label}
            </Text>
            <Badge
              count={count}
              variant={selected ? 'primary' : 'soft'}
              className="min-h-[18px] min-w-[18px] px-1"
            />
          </Touchable>
        );
      })}
    </Card>
  );
}
