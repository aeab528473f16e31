import { useEffect, useEffectEvent } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { ModalWindow } from './ModalWindow';
import type { Question } from '@/hooks/useOverlays';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface Props {
  question: Question;
  isAnswered: boolean;
  onAnswer: (confirmed: boolean) => void;
  onGone: () => void;
}

export function ConfirmDialog({ question, isAnswered, onAnswer, onGone }: Props) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, icon } = question;
  const cancel = () => onAnswer(false);

  // One that changes host while it fades has lost its window, and will not hear of its closing.
  const arrive = useEffectEvent(() => (isAnswered ? onGone() : Keyboard.dismiss()));
  useEffect(() => arrive(), []);

  return (
    <ModalWindow
      fade
      topmost
      label={title}
      visible={!isAnswered}
      onClose={cancel}
      onClosed={onGone}
    >
      <View
        className="flex-1 items-center justify-center px-6 py-16"
        onAccessibilityEscape={cancel}
      >
        <Scrim onPress={cancel} />
        <View className="w-full max-w-sm shrink gap-5 rounded-sheet bg-card p-5">
          <ScrollView
            alwaysBounceVertical={false}
            className="grow-0"
            contentContainerClassName="items-center gap-2 pt-1"
          >
            {icon && <IconDisc icon={icon} tone={danger ? 'danger' : 'accent'} size={64} />}
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              className="w-full pt-1 text-center"
            >
              {title}
            </Text>
            {message ? (
              <Text tone="muted" className="w-full text-center">
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              label={cancelLabel}
              variant="neutral"
              className="min-w-[45%] max-w-full grow"
              onPress={cancel}
            />
            <Button
              label={confirmLabel}
              variant={danger ? 'danger' : 'primary'}
              className="min-w-[45%] max-w-full grow"
              onPress={() => onAnswer(true)}
            />
          </View>
        </View>
      </View>
    </ModalWindow>
  );
}
