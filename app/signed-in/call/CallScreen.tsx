import { View } from 'react-native';
import { CallWindow } from '@/components/call/CallWindow';
import { IncomingCall } from '@/components/call/IncomingCall';
import { OngoingCall } from '@/components/call/OngoingCall';
import { useCallRoute } from '@/hooks/call/useCallRoute';

/** It is a route as well as a window, so that the screen beneath knows that nobody is looking. */
export function CallScreen() {
  const { call, minimise } = useCallRoute();
  return (
    <View className="flex-1 bg-call">
      {call && (
        <CallWindow onClose={minimise}>
          {call.phase === 'incoming' ? (
            <IncomingCall call={call} />
          ) : (
            <OngoingCall call={call} onMinimise={minimise} />
          )}
        </CallWindow>
      )}
    </View>
  );
}
