import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View, type Role } from 'react-native';
import { Card } from './Card';
import { cn } from './cn';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title?: string;
  footer?: string;
  role?: Role;
  className?: string;
}

/** One card of LinkRows, SwitchRows or ChoiceRows, with a line between each two. */
export function RowGroup({ title, footer, role = 'group', className, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={className}>
      {title ? <SectionTitle title={title} className="px-1 pt-0" /> : null}
      <Card role={role} aria-label={title} className="p-0">
        {rows.map((row, index) => (
          <View key={row.key} className={cn('border-line', index > 0 && 'border-t')}>
            {row}
          </View>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" tone="muted" className="px-1 pt-2">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
