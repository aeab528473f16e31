import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { cn, IconButton } from '@/components/ui';
import { CALL_KINDS, type CallKind } from '@/domain/call/record';
import { selectIsConnected } from '@/features/people/slice';
import { usePlaceCall } from '@/hooks/call/usePlaceCall';
import { useLiveState } from '@/hooks/useLiveState';
import { CalleeSheet } from './CalleeSheet';
import { KIND_NAMES } from './callWords';

const icons = { voice: Phone, video: Video };

interface Props {
  memberIds: readonly string[];
  isGroup: boolean;
}

export function CallButtons({ memberIds, isGroup }: Props) {
  const { place, isBlocked } = usePlaceCall();
  const [choosingFor, setChoosingFor] = useState<CallKind>();
  const peerId = useLiveState((state) =>
    isGroup ? undefined : memberIds.find((uid) => selectIsConnected(state, uid)),
  );
  if (!isGroup && !peerId) return null;

  return (
    <>
      {CALL_KINDS.map((kind) => (
        <IconButton
          key={kind}
          icon={icons[kind]}
          label={KIND_NAMES[kind]}
          className={cn(isBlocked(kind) && 'opacity-40')}
          onPress={() => (peerId ? place(peerId, kind) : setChoosingFor(kind))}
        />
      ))}
      {isGroup && (
        <CalleeSheet
          kind={choosingFor}
          memberIds={memberIds}
          onPick={place}
          onClose={() => setChoosingFor(undefined)}
        />
      )}
    </>
  );
}
