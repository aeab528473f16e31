import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { selectIsForeground } from '@/features/device/slice';
import { selectRequests } from '@/features/people/slice';
import { useLiveState } from '../useLiveState';
import { useConnections } from './useConnections';
import { useIncomingCount } from './useRelation';

type Section = 'requests' | 'connections';

/** Turns to waiting requests as the screen comes into view, and never under the member's finger. */
export function useDiscoverSection() {
  const hasConnections = useConnections().length > 0;
  const hasIncoming = useIncomingCount() > 0;
  const isFocused = useIsFocused();
  const isReady = useLiveState(
    (state) => selectIsForeground(state) && selectRequests(state) !== undefined,
  );
  const isInView = isFocused && isReady;

  const [section, setSection] = useState<Section>(hasConnections ? 'connections' : 'requests');
  const [wasInView, setWasInView] = useState(false);
  if (isInView !== wasInView) {
    setWasInView(isInView);
    if (isInView && hasIncoming) setSection('requests');
  }
  return [section, setSection] as const;
}
