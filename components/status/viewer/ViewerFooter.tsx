import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui';
import { useStatusContent } from '@/hooks/status/useStatusContent';

interface Props extends PropsWithChildren {
  id: string;
  onHold: (isHeld: boolean) => void;
}

/** The caption, above a bar that rides on the keyboard. */
export function ViewerFooter({ id, onHold, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const { content } = useStatusContent(id);
  const caption = content?.kind === 'text' ? '' : content?.text;

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={{ position: 'absolute', width: '100%', bottom }}
    >
      <View className="gap-3 p-3">
        {caption ? (
          <ScrollView
            key={id}
            tabIndex={0}
            alwaysBounceVertical={false}
            className="max-h-40 rounded-card bg-media/70"
            onTouchStart={() => onHold(true)}
            onTouchEnd={() => onHold(false)}
            onTouchCancel={() => onHold(false)}
            onScrollBeginDrag={() => onHold(true)}
            onScrollEndDrag={() => onHold(false)}
          >
            <Text tone="onMedia" className="px-4 py-2.5 text-center">
              {caption}
            </Text>
          </ScrollView>
        ) : null}
        {children}
      </View>
    </KeyboardStickyView>
  );
}
