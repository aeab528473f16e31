import { retry } from 'es-toolkit';

/** Repeats a look until it stops throwing, for helpers that serve Vitest and Playwright alike. */
export const eventually = <Result>(look: () => Promise<Result>) =>
  retry(look, { retries: 300, delay: 50 });
