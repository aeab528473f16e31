import { useEffect, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { ModalWindow } from './ModalWindow';
import type { Question } from '@/hooks/useOverlays';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface Props {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
}

export function ConfirmDialog({ question, onAnswer }: Props) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, icon } = question;
  const [answer, setAnswer] = useState<{ to: Question; confirmed: boolean }>();
  const choose = (confirmed: boolean) => setAnswer((first) => first ?? { to: question, confirmed });
  const cancel = () => choose(false);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <ModalWindow
      fade
      topmost
      label={title}
      visible={!answer}
      onClose={cancel}
      onClosed={() => onAnswer(answer?.to === question && answer.confirmed)}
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
              onPress={() => choose(true)}
            />
          </View>
        </View>
      </View>
    </ModalWindow>
  );
}
