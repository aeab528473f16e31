import { CameraView } from 'expo-camera';
import { StyleSheet, View } from 'react-native';
import type { CurrentCall } from '@/features/call/slice';
import { selectIsForeground } from '@/features/device/slice';
import { useAcceptCall } from '@/hooks/call/useAcceptCall';
import { useCalls } from '@/hooks/call/useCalls';
import { usePermission } from '@/hooks/media/usePermission';
import { useLiveState } from '@/hooks/useLiveState';
import { PermissionBanner } from '../media/PermissionBanner';
import { CallControl } from './CallControl';
import { CallHeading } from './CallHeading';
import { CallStage } from './CallStage';
import { CameraControl } from './CameraControl';

function Preview() {
  return (
    <View accessible role="img" aria-label="Camera preview" className="flex-1">
      <CameraView facing="front" style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0 bg-call/60" />
    </View>
  );
}

export function IncomingCall({ call }: { call: CurrentCall }) {
  const { isCameraOn } = call.controls;
  const { leave } = useCalls();
  const accept = useAcceptCall(isCameraOn);
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const isForeground = useLiveState(selectIsForeground);
  const isVideo = call.kind === 'video';

  return (
    <CallStage
      picture={isCameraOn && camera.isGranted && isForeground && <Preview />}
      footer={
        <>
          <PermissionBanner kind={isVideo && !microphone.isBlocked ? 'camera' : 'microphone'} />
          <View className="flex-row items-end justify-around pb-6">
            <CallControl icon="call" label="Decline" variant="end" onPress={leave} />
            {isVideo && <CameraControl isOn={isCameraOn} />}
            <CallControl
              icon={isCameraOn && !camera.isBlocked ? 'videocam' : 'call'}
              label="Accept"
              variant="accept"
              disabled={microphone.isBlocked}
              onPress={accept}
            />
          </View>
        </>
      }
    >
      <View className="grow justify-center">
        <CallHeading call={call} />
      </View>
    </CallStage>
  );
}
