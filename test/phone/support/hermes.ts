// React Native's own, whose signals have no `reason` and no `throwIfAborted`.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

// Takes away what Node has and a phone may lack, so that a library which needs it fails here too.
Object.assign(globalThis, { AbortController, AbortSignal });
delete globalThis.crypto;
delete Array.prototype.toSorted;
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
