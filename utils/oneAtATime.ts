import { Mutex } from 'es-toolkit/promise/mutex';

/** Gives a function that runs each piece of work after the ones before it have settled. */
export function oneAtATime() {
  const mutex = new Mutex();
  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    await mutex.acquire();
    try {
      return await work();
    } finally {
      mutex.release();
    }
  };
}
