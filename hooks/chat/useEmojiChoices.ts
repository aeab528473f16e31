import { useState } from 'react';
import { emojisByCategory, en } from 'rn-emoji-keyboard';
import { foldForSearch } from '@/domain/text';

const SKIN_TONES = ['', '🏻', '🏼', '🏽', '🏾', '🏿'];

/** A tone follows the first character, in place of its emoji selector. */
function inTone(emoji: string, tone = '') {
  return tone ? emoji.replace(/^(.)\ufe0f?/u, `$1${tone}`) : emoji;
}

export function useEmojiChoices() {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(emojisByCategory[0]);
  const [toneIndex, setToneIndex] = useState(0);
  const tone = SKIN_TONES[toneIndex];
  const sought = foldForSearch(query).trim();

  const found = sought
    ? emojisByCategory
        .flatMap(({ data }) => data)
        .filter(({ name, keywords = [] }) =>
          [name, ...keywords].join(' ').toLowerCase().includes(sought),
        )
    : (category?.data ?? []);

  return {
    query,
    setQuery,
    /** Changes whenever the emoji are another set. */
    listKey: sought || category?.title,
    emojis: found.map(({ emoji, name, toneEnabled }) => ({
      name,
      emoji: toneEnabled ? inTone(emoji, tone) : emoji,
    })),
    categories: emojisByCategory.map((each) => ({
      label: en[each.title],
      selected: each === category && !sought,
      onPress() {
        setQuery('');
        setCategory(each);
      },
    })),
    toneSample: inTone('✋', tone),
    nextTone: () => setToneIndex((toneIndex + 1) % SKIN_TONES.length),
  };
}
