import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { Banner } from '@/components/ui';
import { usePermission } from '@/hooks/media/usePermission';
import type { PermissionKind } from '@/services/media/permissions';

const icons = { camera: CameraOff, microphone: MicOff };

/** Drawn only while the permission is refused. */
export function PermissionBanner({ kind }: { kind: PermissionKind }) {
  const { isBlocked, openSettings } = usePermission(kind);
  if (!isBlocked) return null;
  return (
    <Banner
      tone="warning"
      icon={icons[kind]}
      message={`Morrow isn't allowed to use the ${kind}.`}
      action={{ label: 'Allow in Settings', onPress: openSettings }}
      className="my-1"
    />
  );
}
