import fc from 'fast-check';
import { expect, test } from 'vitest';
import { livePlace, placeAfter, placeBefore, startOf } from '@/domain/status/playlist';

/** Stories from whether each status is viewed. The third status of the first is "0.2". */
const storiesOf = (viewed) =>
  viewed.map((flags, owner) => ({
    ownerId: `${owner}`,
    entries: flags.map((isViewed, createdAt) => ({
      id: `${owner}.${createdAt}`,
      createdAt,
      isViewed,
    })),
  }));

const without = (stories, ...ids) =>
  stories.map((story) => ({
    ...story,
    entries: story.entries.filter(({ id }) => !ids.includes(id)),
  }));

const at = (owner, createdAt) => ({ ownerId: `${owner}`, id: `${owner}.${createdAt}`, createdAt });

function* walk(stories, from, step) {
  for (let place = from; place; place = step(stories, place)) yield place.id;
}

test('each story starts at its first unviewed status, or over again', () => {
  const stories = storiesOf([[true, false, true], [], [true, true], [true, false]]);
  expect([...walk(stories, startOf(stories[0]), placeAfter)]).toEqual([
    '0.1',
    '0.2',
    '2.0',
    '2.1',
    '3.1',
  ]);
});

test('going back passes viewed statuses, and into the end of the story before', () => {
  const stories = storiesOf([[true, true], [], [true, false]]);
  expect([...walk(stories, at(2, 1), placeBefore)]).toEqual(['2.1', '2.0', '0.1', '0.0']);
});

test('a status that goes gives way to the next, and an earlier one going moves nothing', () => {
  const stories = storiesOf([[true, true, false], [false]]);
  expect(livePlace(without(stories, '0.0'), at(0, 1))).toEqual(at(0, 1));
  expect(livePlace(without(stories, '0.1'), at(0, 1))).toEqual(at(0, 2));
  expect(livePlace(without(stories, '0.1', '0.2'), at(0, 1))).toEqual(at(1, 0));
  expect(livePlace(without(stories, '1.0'), at(1, 0))).toBeUndefined();
});

test('playing on shows every unviewed status, and none twice', () => {
  const flags = fc.array(fc.array(fc.boolean(), { minLength: 1 }), { minLength: 1 });
  fc.assert(
    fc.property(flags.map(storiesOf), (stories) => {
      const shown = [...walk(stories, startOf(stories[0]), placeAfter)];
      const unviewed = stories
        .flatMap(({ entries }) => entries)
        .filter(({ isViewed }) => !isViewed);
      expect(shown).toEqual(expect.arrayContaining(unviewed.map(({ id }) => id)));
      expect(new Set(shown).size).toBe(shown.length);
    }),
  );
});
