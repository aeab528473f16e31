import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { IconDisc, Text } from '../ui';
import type { SoftTone } from '../ui/IconDisc';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  tone?: SoftTone;
}

/** Opens a form by saying what it is for. */
export function Intro({ icon, title, tone, children }: Props) {
  return (
    <View className="items-center gap-2 px-2 pb-2 pt-3">
      <IconDisc icon={icon} tone={tone} size={64} />
      <Text variant="heading" className="pt-2 text-center">
        {title}
      </Text>
      <Text variant="note" tone="muted" className="w-full text-center">
        {children}
      </Text>
    </View>
  );
}
