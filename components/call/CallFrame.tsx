import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectCall, type CurrentCall } from '@/features/call/slice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveState } from '@/hooks/useLiveState';
import { useStayAwake } from '@/hooks/useStayAwake';
import { voicePlayback } from '@/services/media/voicePlayback';
import { CallSounds } from './CallSounds';
import { RETURN_BAR_HEIGHT, ReturnBar } from './ReturnBar';

function DuringCall({ call }: { call: CurrentCall }) {
  const navigation = useAppNavigation();
  useStayAwake();

  useEffect(() => {
    voicePlayback.pause();
    navigation.navigate('Call');
  }, [navigation]);

  return (
    <>
      <CallSounds phase={call.phase} />
      {call.isMinimised && <ReturnBar call={call} onPress={() => navigation.navigate('Call')} />}
    </>
  );
}

/** Stands around the navigator, for all of a call that goes on whichever screen is up. */
export function CallFrame({ children }: PropsWithChildren) {
  const call = useLiveState(selectCall);
  const insets = useSafeAreaInsets();
  // The bar counts as an inset. Pushing the screens down would upset their keyboard offsets.
  const top = insets.top + (call?.isMinimised ? RETURN_BAR_HEIGHT : 0);

  return (
    <View className="flex-1">
      <SafeAreaInsetsContext value={{ ...insets, top }}>{children}</SafeAreaInsetsContext>
      {call && <DuringCall key={call.key} call={call} />}
    </View>
  );
}
