import Eye from 'lucide-react-native/icons/eye';
import { PeopleList } from '@/components/people/PeopleList';
import { PersonRow } from '@/components/people/PersonRow';
import { EmptyState, OfflineState, SkeletonRows, useAfterSheet } from '@/components/ui';
import type { StatusView } from '@/domain/status/status';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDayAndTime } from '@/utils/dates';

export function ViewedByList({ views }: { views: StatusView[] | undefined }) {
  const navigation = useAppNavigation();
  const afterSheet = useAfterSheet();
  const isOnline = useIsOnline();
  if (!views) return isOnline ? <SkeletonRows count={3} /> : <OfflineState />;

  const times = new Map(views.map(({ viewerId, viewedAt }) => [viewerId, viewedAt]));
  return (
    <PeopleList
      sections={[{ uids: [...times.keys()] }]}
      renderRow={(uid) => (
        <PersonRow
          uid={uid}
          subtitle={formatDayAndTime(times.get(uid) ?? 0)}
          onPress={() => afterSheet(() => navigation.navigate('Profile', { uid }))}
        />
      )}
      empty={
        <EmptyState
          icon={Eye}
          title="No views yet."
          message="Names show here as your connections look."
        />
      }
    />
  );
}
