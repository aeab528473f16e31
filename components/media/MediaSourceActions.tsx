import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { SheetAction } from '@/components/ui';
import type { MediaPicker } from '@/hooks/media/useMediaPicker';
import { usePermission } from '@/hooks/media/usePermission';
import { NotSetUpBanner } from './NotSetUpBanner';
import { PermissionBanner } from './PermissionBanner';

/** A sheet's rows for the library and the camera. The picker lives outside, as the sheet closes first. */
export function MediaSourceActions({ picker }: { picker: MediaPicker }) {
  const camera = usePermission('camera');
  const microphone = usePermission('microphone');
  const isOff = !picker.isSetUp || picker.isPreparing;
  return (
    <>
      <NotSetUpBanner />
      <SheetAction
        icon={Images}
        label="Choose from library"
        disabled={isOff}
        onPress={picker.fromLibrary}
      />
      <SheetAction
        icon={Camera}
        label="Take photo"
        disabled={isOff || camera.isBlocked}
        onPress={() => picker.fromCamera('photo')}
      />
      {!picker.photosOnly && (
        <SheetAction
          icon={Video}
          label="Record video"
          disabled={isOff || camera.isBlocked || microphone.isBlocked}
          onPress={() => picker.fromCamera('video')}
        />
      )}
      <PermissionBanner kind={camera.isBlocked || picker.photosOnly ? 'camera' : 'microphone'} />
    </>
  );
}
