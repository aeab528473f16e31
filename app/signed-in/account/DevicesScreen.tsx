import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { DeviceRow } from '@/components/account/DeviceRow';
import {
  Button,
  EmptyState,
  FormScreen,
  OfflineState,
  ScreenHeader,
  SectionTitle,
  SkeletonRows,
} from '@/components/ui';
import { useDevices } from '@/hooks/account/useDevices';
import { useIsOnline } from '@/hooks/useIsOnline';

function DeviceList() {
  const { thisDevice, others, signOut, signOutOthers } = useDevices();
  if (!thisDevice) return <SkeletonRows count={2} />;

  return (
    <>
      <SectionTitle title="This device" className="pt-0" />
      <DeviceRow device={thisDevice} />
      <SectionTitle title="Other devices" />
      {others.map((device) => (
        <DeviceRow key={device.id} device={device} onSignOut={() => signOut(device)} />
      ))}
      {others.length > 0 ? (
        <Button
          label="Sign out everywhere else"
          variant="dangerSoft"
          className="mx-4 mt-2"
          onPress={signOutOthers}
        />
      ) : (
        <EmptyState icon={ShieldCheck} title="You're signed in nowhere else." />
      )}
    </>
  );
}

export function DevicesScreen() {
  const isOnline = useIsOnline();
  return (
    <FormScreen header={<ScreenHeader title="Devices" />} contentClassName="gap-0 px-0">
      {isOnline ? <DeviceList /> : <OfflineState />}
    </FormScreen>
  );
}
