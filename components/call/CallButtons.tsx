import { intersection } from 'es-toolkit';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { cn, IconButton } from '@/components/ui';
import { CALL_KINDS, type CallKind } from '@/domain/call/record';
import { usePlaceCall } from '@/hooks/call/usePlaceCall';
import { useConnections } from '@/hooks/people/useConnections';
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
  const connectedIds = useConnections().map(({ uid }) => uid);
  const calleeIds = intersection(connectedIds, memberIds);
  const peerId = isGroup ? undefined : calleeIds[0];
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
          calleeIds={calleeIds}
          onPick={place}
          onClose={() => setChoosingFor(undefined)}
        />
      )}
    </>
  );
}
