import { usePermission } from '../media/usePermission';
import { useClient } from '../useClient';
import { useCalls } from './useCalls';

/** Without the microphone the call rings on. Without the camera it is taken with the camera off. */
export function useAcceptCall(wantsCamera: boolean) {
  const calls = useCalls();
  const { reportError } = useClient();
  const microphone = usePermission('microphone');
  const camera = usePermission('camera');

  async function accept() {
    if (!microphone.isGranted && !(await microphone.request())) return;
    if (wantsCamera && !camera.isGranted) calls.setControls({ isCameraOn: await camera.request() });
    calls.accept();
  }

  return () => void accept().catch(reportError);
}
