import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { foldForSearch } from '@/domain/text';

/** How many characters stay in front of a match. */
const LEAD = 24;

/** Cuts a text around its first match. Folding changes lengths, so it counts by character. */
export function excerptOf(text: string, query: string) {
  const characters = [...splitGraphemes(text)];
  const folded = characters.map(foldForSearch);
  const haystack = folded.join('');
  const phrase = foldForSearch(query).trim();
  const sought = [phrase, ...phrase.split(/\s+/)].find((words) => haystack.includes(words)) ?? '';

  function characterAt(offset: number) {
    let index = 0;
    for (let passed = 0; passed < offset; index++) passed += folded[index]?.length ?? offset;
    return index;
  }

  const start = characterAt(haystack.indexOf(sought));
  const end = characterAt(haystack.indexOf(sought) + sought.length);
  return {
    before: (start > LEAD ? '…' : '') + characters.slice(Math.max(0, start - LEAD), start).join(''),
    match: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
  };
}
