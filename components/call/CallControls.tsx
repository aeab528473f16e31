import { View } from 'react-native';
import { isOver } from '@/domain/call/phase';
import type { CurrentCall } from '@/features/call/slice';
import { useCalls } from '@/hooks/call/useCalls';
import { CallControl } from './CallControl';
import { CameraControl } from './CameraControl';

export function CallControls({ phase, controls }: Pick<CurrentCall, 'phase' | 'controls'>) {
  const { setControls, leave } = useCalls();
  const { isMuted, isSpeakerOn, isCameraOn, facing } = controls;
  const hasEnded = isOver(phase);

  return (
    <View className="items-center gap-4">
      <View className="w-full flex-row justify-center">
        <CallControl
          icon="mic-off"
          label="Mute"
          isOn={isMuted}
          disabled={hasEnded}
          onPress={() => setControls({ isMuted: !isMuted })}
        />
        <CallControl
          icon="volume-high"
          label="Speaker"
          isOn={isSpeakerOn}
          disabled={hasEnded}
          onPress={() => setControls({ isSpeakerOn: !isSpeakerOn })}
        />
        <CameraControl isOn={isCameraOn} disabled={hasEnded} />
        <CallControl
          icon="camera-reverse"
          label="Switch camera"
          disabled={hasEnded || !isCameraOn}
          onPress={() => setControls({ facing: facing === 'front' ? 'back' : 'front' })}
        />
      </View>
      {hasEnded ? (
        <CallControl icon="close" label="Close" variant="close" onPress={leave} />
      ) : (
        <CallControl icon="call" label="Hang up" variant="end" onPress={leave} />
      )}
    </View>
  );
}
