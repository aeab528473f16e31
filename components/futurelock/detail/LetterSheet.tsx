import { useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Card, cn, Text } from '@/components/ui';
import type { Lock, LockContent } from '@/domain/futurelock/lock';
import { useCorrespondent } from '@/hooks/futurelock/useCorrespondent';
import { formatLongDate } from '@/utils/dates';
import { directionOf } from '@/utils/direction';
import { AttachmentTile } from '../AttachmentTile';

export function LetterSheet({
  lock,
  content: { text, attachment },
}: {
  lock: Lock;
  content: LockContent;
}) {
  const { line } = useCorrespondent(lock);
  const [width, setWidth] = useState(0);
  const writingDirection = directionOf(text);

  return (
    <Animated.View entering={FadeInDown.duration(250)}>
      <Card className="gap-4 rounded-sheet p-5">
        <Text variant="label" tone="accent">{`Sealed ${formatLongDate(lock.createdAt)}`}</Text>
        {attachment && (
          <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <AttachmentTile attachment={attachment} width={width} title={line} />
          </View>
        )}
        {text ? (
          <Text
            selectable
            className={cn('text-[18px] leading-7', writingDirection === 'rtl' && 'text-right')}
            style={{ writingDirection }}
          >
            {text}
          </Text>
        ) : null}
      </Card>
    </Animated.View>
  );
}
