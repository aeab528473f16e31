import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './Button';
import { Text } from './Text';

interface Props {
  leading: ReactNode;
  title: string;
  /** The tab's one accent pill. */
  action?: Action;
}

export function TabHeaderFrame({ leading, title, action }: Props) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-4 py-3">
      {leading}
      <View className="shrink grow">
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </View>
      {action && <Button size="small" {...action} />}
    </View>
  );
}
