import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { EmptyState, SegmentedTabs, SkeletonRows } from '@/components/ui';
import { selectOpenRequests } from '@/features/people/relation';
import { selectKnowsConnections, selectRequests } from '@/features/people/slice';
import { useConnections } from '@/hooks/people/useConnections';
import { useDiscoverSection } from '@/hooks/people/useDiscoverSection';
import { useLiveState } from '@/hooks/useLiveState';
import { PeopleList } from './PeopleList';
import { RelationRow } from './RelationRow';

const emptyLooks = {
  requests: { icon: UserRoundPlus, title: 'No open requests.' },
  connections: { icon: UsersRound, title: 'No connections yet.' },
};

/** The member's requests and connections. */
export function OwnCircle() {
  const [section, setSection] = useDiscoverSection();
  const { incoming, sent } = useLiveState(selectOpenRequests);
  const connected = useConnections().map(({ uid }) => uid);
  const isLoaded = useLiveState(
    (state) => selectKnowsConnections(state) && selectRequests(state) !== undefined,
  );
  const requests = [
    { title: 'Incoming', uids: incoming },
    { title: 'Sent', uids: sent },
  ];

  return (
    <>
      <SegmentedTabs
        tabs={[
          { key: 'requests', label: 'Requests', count: incoming.length + sent.length },
          { key: 'connections', label: 'Connections', count: connected.length },
        ]}
        value={section}
        onChange={setSection}
        className="mx-4 mb-2.5"
      />
      <PeopleList
        key={section}
        sections={section === 'requests' ? requests : [{ uids: connected }]}
        renderRow={(uid) => <RelationRow uid={uid} />}
        empty={
          isLoaded ? (
            <EmptyState
              message="Search for a friend, or send them your link."
              {...emptyLooks[section]}
            />
          ) : (
            <SkeletonRows count={3} />
          )
        }
      />
    </>
  );
}
