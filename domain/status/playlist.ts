import type { StatusEntry } from './status';

/** One member's live statuses, oldest first. */
export interface Story {
  ownerId: string;
  entries: (StatusEntry & { isViewed: boolean })[];
}

/** Where the viewer stands. It names a status and not an index, since statuses come and go. */
export interface Place extends StatusEntry {
  ownerId: string;
}

function placeIn(story?: Story, entry?: StatusEntry): Place | undefined {
  return story && entry && { ownerId: story.ownerId, id: entry.id, createdAt: entry.createdAt };
}

function around(stories: Story[], { ownerId, id }: Place) {
  const at = stories.findIndex((each) => each.ownerId === ownerId);
  const story = stories[at];
  const isLive = ({ entries }: Story) => entries.length > 0;
  return {
    story,
    index: story?.entries.findIndex((entry) => entry.id === id) ?? -1,
    earlier: stories.slice(0, at).filter(isLive).at(-1),
    later: stories.slice(at + 1).find(isLive),
  };
}

/** A story's first unviewed status, or else its first. */
export function startOf(story?: Story): Place | undefined {
  return placeIn(story, story?.entries.find(({ isViewed }) => !isViewed) ?? story?.entries[0]);
}

/** The place itself while its status is live, or else the one that would have followed it. */
export function livePlace(stories: Story[], place: Place): Place | undefined {
  const { story, index, later } = around(stories, place);
  if (index >= 0) return place;
  const newer = story?.entries.find(({ createdAt }) => createdAt >= place.createdAt);
  return placeIn(story, newer) ?? startOf(later);
}

export function placeAfter(stories: Story[], place: Place): Place | undefined {
  const { story, index, later } = around(stories, place);
  return placeIn(story, story?.entries[index + 1]) ?? startOf(later);
}

export function placeBefore(stories: Story[], place: Place): Place | undefined {
  const { story, index, earlier } = around(stories, place);
  return placeIn(story, story?.entries[index - 1]) ?? placeIn(earlier, earlier?.entries.at(-1));
}
