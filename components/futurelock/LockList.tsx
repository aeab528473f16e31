import { FlashList } from '@shopify/flash-list';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import {
  EmptyState,
  OfflineBanner,
  OfflineState,
  SegmentedTabs,
  SkeletonRows,
} from '@/components/ui';
import { selectKnowsLocks } from '@/features/futurelock/slice';
import { useSections } from '@/hooks/futurelock/useLocks';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLiveState } from '@/hooks/useLiveState';
import { LockRow } from './LockRow';

const emptyLooks = {
  locked: {
    icon: Hourglass,
    title: 'Nothing scheduled.',
    message: 'Write to a friend or to your future self. It stays sealed until the day you choose.',
  },
  received: {
    icon: Mail,
    title: 'Nothing scheduled.',
    message: 'What friends seal for you waits here until its day.',
  },
  opened: {
    icon: MailOpen,
    title: 'Nothing opened yet.',
    message: 'Once a FutureLock is open, it stays here to be read again.',
  },
};

export function LockList({ onWrite }: { onWrite: () => void }) {
  const { sections, section, choose } = useSections();
  const isLoaded = useLiveState(selectKnowsLocks);
  const isOnline = useIsOnline();
  if (!isLoaded && !isOnline) return <OfflineState />;
  const action =
    section === 'locked' ? { label: 'Write a FutureLock', onPress: onWrite } : undefined;

  return (
    <>
      <OfflineBanner className="mx-4 mb-2.5" />
      <SegmentedTabs
        tabs={[
          { key: 'locked', label: 'Locked', count: sections.locked.length },
          { key: 'received', label: 'Received', count: sections.received.length },
          { key: 'opened', label: 'Opened' },
        ]}
        value={section}
        onChange={choose}
        className="mx-4 mb-2.5"
      />
      <FlashList
        key={section}
        data={sections[section]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LockRow lock={item} />}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState {...emptyLooks[section]} action={action} />
          ) : (
            <SkeletonRows count={3} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
