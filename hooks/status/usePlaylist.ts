import { keyBy } from 'es-toolkit/array/keyBy';
import { useState } from 'react';
import { livePlace, placeAfter, placeBefore, startOf } from '@/domain/status/playlist';
import { selectOwnEntries, selectStories } from '@/features/status/slice';
import { useLiveState } from '../useLiveState';
import { useSession } from '../useSession';

/** Plays from one member's story to the end of its section. `place` is missing once nothing is left. */
export function usePlaylist(firstOwnerId: string, onFinish: () => void) {
  const { uid } = useSession();
  const own = { ownerId: uid, entries: useLiveState(selectOwnEntries) };
  const { unviewed, viewed } = useLiveState(selectStories);
  const sections = [[own], unviewed, viewed];
  const byOwner = keyBy(sections.flat(), ({ ownerId }) => ownerId);

  // Viewing moves a story to another section, so the order is fixed at the start.
  const [order = []] = useState(() =>
    sections
      .map((each) => each.map(({ ownerId }) => ownerId))
      .find((ids) => ids.includes(firstOwnerId)),
  );
  const stories = order.map((ownerId) => byOwner[ownerId] ?? { ownerId, entries: [] });

  const [chosen, choose] = useState(() => startOf(byOwner[firstOwnerId]));
  const [rewinds, setRewinds] = useState(0);
  const place = chosen && livePlace(stories, chosen);
  if (place !== chosen) choose(place);
  const next = place && placeAfter(stories, place);

  return {
    place,
    next,
    story: place && byOwner[place.ownerId],
    /** Counts the steps back, each of which plays its status from the start. */
    rewinds,
    goOn: () => (next ? choose(next) : onFinish()),
    goBack() {
      choose((place && placeBefore(stories, place)) ?? place);
      setRewinds(rewinds + 1);
    },
  };
}
