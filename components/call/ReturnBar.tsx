import { StatusBar } from 'expo-status-bar';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn, Icon, Text, Touchable } from '@/components/ui';
import { isOver } from '@/domain/call/phase';
import type { CurrentCall } from '@/features/call/slice';
import { usePerson } from '@/hooks/people/usePerson';
import { CallStatus } from './CallStatus';

export const RETURN_BAR_HEIGHT = 44;

const look = {
  variant: 'label',
  tone: 'onPrimary',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.5,
} as const;

export function ReturnBar({ call, onPress }: { call: CurrentCall; onPress: () => void }) {
  const { top } = useSafeAreaInsets();
  const { displayName } = usePerson(call.peerId);

  return (
    <View
      className={cn(
        'absolute inset-x-0 top-0',
        isOver(call.phase) ? 'bg-call-control' : 'bg-success-fill',
      )}
      style={{ paddingTop: top }}
    >
      <StatusBar style="light" />
      <Touchable
        aria-label={`Return to the call with ${displayName}`}
        className="flex-row items-center gap-2.5 px-4"
        style={{ height: RETURN_BAR_HEIGHT }}
        onPress={onPress}
      >
        <Icon icon={Phone} tone="onPrimary" size={16} filled />
        <Text className="flex-1 text-left" {...look}>
          {displayName}
        </Text>
        <CallStatus call={call} className="shrink" {...look} />
      </Touchable>
    </View>
  );
}
