import { intersection } from 'es-toolkit/array/intersection';
import UsersRound from 'lucide-react-native/icons/users-round';
import { EmptyState, Sheet, useAfterSheet } from '@/components/ui';
import type { CallKind } from '@/domain/call/record';
import { useConnections } from '@/hooks/people/useConnections';
import { PeopleList } from '../people/PeopleList';
import { PersonRow } from '../people/PersonRow';
import { KIND_NAMES } from './callWords';

/** A longer list takes the whole height, and draws only the rows in sight. */
const MOST_THAT_FIT = 8;

function CalleeRow({ uid, onPick }: { uid: string; onPick: () => void }) {
  const afterSheet = useAfterSheet();
  return <PersonRow uid={uid} onPress={() => afterSheet(onPick)} />;
}

interface Props {
  /** With none, the sheet is closed. */
  kind: CallKind | undefined;
  memberIds: readonly string[];
  onPick: (calleeId: string, kind: CallKind) => void;
  onClose: () => void;
}

/** Asks whom of a group to call. */
export function CalleeSheet({ kind, memberIds, onPick, onClose }: Props) {
  const connectedIds = useConnections().map(({ uid }) => uid);
  const calleeIds = intersection(connectedIds, memberIds);
  const isLong = calleeIds.length > MOST_THAT_FIT;
  const rowOf = (uid: string) => (
    <CalleeRow key={uid} uid={uid} onPick={() => kind && onPick(uid, kind)} />
  );

  return (
    <Sheet
      visible={kind !== undefined}
      title={kind ? `${KIND_NAMES[kind]} with` : ''}
      fill={isLong}
      contentClassName="px-0"
      onClose={onClose}
    >
      {isLong ? (
        <PeopleList sections={[{ uids: calleeIds }]} renderRow={rowOf} />
      ) : (
        calleeIds.map(rowOf)
      )}
      {calleeIds.length === 0 && (
        <EmptyState
          icon={UsersRound}
          title="Nobody to call here"
          message="You can call a member once you're connected."
        />
      )}
    </Sheet>
  );
}
