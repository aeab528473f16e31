import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export const groupedRowClasses = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** In place of an icon: an avatar. */
  leading?: ReactNode;
  danger?: boolean;
}

/** What every grouped row and sheet action starts with. */
export function RowLabel({ label, description, icon, leading, danger }: RowLabelProps) {
  return (
    <>
      {icon ? <IconDisc icon={icon} tone={danger ? 'danger' : 'accent'} /> : leading}
      <View className="flex-1">
        <Text tone={danger ? 'danger' : 'ink'} className="text-left font-medium">
          {label}
        </Text>
        {description ? (
          <Text variant="caption" tone="muted" className="text-left">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}
