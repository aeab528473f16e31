import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { Card } from './Card';
import { cn } from './cn';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Ends the title's line: a time. */
  meta?: string;
  /** Ends the subtitle's line: an unread count. */
  badge?: ReactNode;
  /** Ends the row and is pressed with it: a chevron, a check mark. */
  trailing?: ReactNode;
  /** Buttons of their own. They drop to a second line when they would crowd the title. */
  actions?: ReactNode;
}

const bodyClasses = 'shrink grow basis-48 flex-row items-center gap-3 p-3';

/** A list's bordered card. It brings its own margins, so the list needs no padding or separator. */
export function Row({
  title,
  subtitle,
  leading,
  meta,
  badge,
  trailing,
  actions,
  className,
  ...press
}: Props) {
  const body = (
    <>
      {leading}
      <View className="min-h-8 flex-1 justify-center gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1 text-left">
            {title}
          </Text>
          {meta ? (
            <Text variant="micro" tone="muted">
              {meta}
            </Text>
          ) : null}
        </View>
        {subtitle || badge ? (
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              {typeof subtitle === 'string' ? (
                <Text variant="caption" tone="muted" numberOfLines={2} className="text-left">
                  {subtitle}
                </Text>
              ) : (
                subtitle
              )}
            </View>
            {badge}
          </View>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <Card className={cn('mx-4 mb-2.5 flex-row flex-wrap items-center justify-end p-0', className)}>
      {press.onPress || press.onLongPress ? (
        <Touchable className={bodyClasses} {...press}>
          {body}
        </Touchable>
      ) : (
        <View className={bodyClasses}>{body}</View>
      )}
      {actions ? <View className="flex-row items-center gap-2 py-2.5 pr-3">{actions}</View> : null}
    </Card>
  );
}
