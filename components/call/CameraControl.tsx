import { useCalls } from '@/hooks/call/useCalls';
import { usePermission } from '@/hooks/media/usePermission';
import { useClient } from '@/hooks/useClient';
import { CallControl } from './CallControl';

export function CameraControl({ isOn, disabled }: { isOn: boolean; disabled?: boolean }) {
  const { setControls } = useCalls();
  const { reportError } = useClient();
  const { isBlocked, request } = usePermission('camera');
  const isShowing = isOn && !isBlocked;
  const toggle = async () => setControls({ isCameraOn: !isOn && (await request()) });

  return (
    <CallControl
      icon={isShowing ? 'videocam' : 'videocam-off'}
      label="Camera"
      isOn={isShowing}
      disabled={disabled || isBlocked}
      onPress={() => void toggle().catch(reportError)}
    />
  );
}
