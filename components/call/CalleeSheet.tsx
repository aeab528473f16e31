import UsersRound from 'lucide-react-native/icons/users-round';
import { EmptyState, Sheet, useAfterSheet } from '@/components/ui';
import type { CallKind } from '@/domain/call/record';
import { PersonRow } from '../people/PersonRow';
import { KIND_NAMES } from './callWords';

function CalleeRow({ uid, onPick }: { uid: string; onPick: () => void }) {
  const afterSheet = useAfterSheet();
  return <PersonRow uid={uid} onPress={() => afterSheet(onPick)} />;
}

interface Props {
  /** With none, the sheet is closed. */
  kind: CallKind | undefined;
  calleeIds: string[];
  onPick: (calleeId: string, kind: CallKind) => void;
  onClose: () => void;
}

/** Asks whom of a group to call. */
export function CalleeSheet({ kind, calleeIds, onPick, onClose }: Props) {
  return (
    <Sheet
      visible={kind !== undefined}
      title={kind ? `${KIND_NAMES[kind]} with` : ''}
      contentClassName="px-0"
      onClose={onClose}
    >
      {kind &&
        calleeIds.map((uid) => <CalleeRow key={uid} uid={uid} onPick={() => onPick(uid, kind)} />)}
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
