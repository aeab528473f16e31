import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { PeopleList } from '@/components/people/PeopleList';
import { RelationRow } from '@/components/people/RelationRow';
import { EmptyState, OfflineBanner, Screen, ScreenHeader, Text } from '@/components/ui';
import { selectBlockedIds } from '@/features/people/slice';
import { useLiveState } from '@/hooks/useLiveState';

export function BlockedPeopleScreen() {
  const uids = useLiveState(selectBlockedIds);
  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <OfflineBanner className="mx-4 mt-4" />
      <PeopleList
        sections={[{ uids }]}
        renderRow={(uid) => <RelationRow uid={uid} />}
        header={
          <Text variant="note" tone="muted" className="px-5 py-4">
            {
              "People you block can't find or reach you, and aren't told. Unblocking doesn't bring a connection back."
            }
          </Text>
        }
        empty={
          <EmptyState
            icon={ShieldCheck}
            title="Nobody is blocked."
            message="To block someone, tap their name."
          />
        }
      />
    </Screen>
  );
}
