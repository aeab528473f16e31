import { useEffect, useRef, useState } from 'react';
import { intoSections, isReadyFor, type Section } from '@/domain/futurelock/sections';
import { selectLocks } from '@/features/futurelock/slice';
import { useAppNavigation } from '../useAppNavigation';
import { useLiveState } from '../useLiveState';
import { useSession } from '../useSession';

/** A screen's FutureLock. If it goes while it is on show, so does the screen. */
export function useShownLock(id: string) {
  const navigation = useAppNavigation();
  const lock = useLiveState(selectLocks).find((each) => each.id === id);
  const shownId = useRef<string>(null);

  useEffect(() => {
    if (lock) shownId.current = id;
    else if (shownId.current === id && navigation.isFocused()) navigation.goBack();
  }, [id, lock, navigation]);

  return lock;
}

export function useReadyCount(): number {
  const { uid } = useSession();
  return useLiveState((state) => selectLocks(state).filter((lock) => isReadyFor(lock, uid)).length);
}

/** The list starts on what is ready to open, and turns to what has just been sealed. */
export function useSections() {
  const { uid, futureLocks } = useSession();
  const sections = intoSections(useLiveState(selectLocks), uid);
  const readyCount = useReadyCount();
  const [chosen, choose] = useState<Section>();
  useEffect(() => futureLocks.drafts.onSealed(() => choose('locked')), [futureLocks]);

  const firstInUse = (['locked', 'received', 'opened'] as const).find(
    (each) => sections[each].length > 0,
  );
  const section = chosen ?? (readyCount > 0 ? 'received' : firstInUse) ?? 'locked';
  return { sections, section, choose };
}
