import { notSetUp } from '@/domain/media/refusals';
import { Refusal, unreachable } from '@/domain/refusal';
import type { MediaStore } from '@/services/media/mediaStore';
import type { SessionCore } from '../session/core';

/** Runs work on the store until `cancel` aborts or the session ends. Fails only with a `Refusal`. */
export type WithStore = <Result>(
  work: (store: MediaStore, signal: AbortSignal) => Promise<Result>,
  cancel?: AbortSignal,
) => Promise<Result>;

export function reachStore({ adapters, backend, signal: sessionEnd }: SessionCore): WithStore {
  const store = adapters.connectMediaStore?.(backend.getIdToken);

  return async (work, cancel) => {
    if (!store) throw notSetUp();
    const causes = cancel ? [sessionEnd, cancel] : [sessionEnd];
    if (causes.some(({ aborted }) => aborted)) throw unreachable();

    const transfer = new AbortController();
    const abort = () => transfer.abort();
    causes.forEach((cause) => cause.addEventListener('abort', abort));
    try {
      return await work(store, transfer.signal);
    } catch (error) {
      // A lapsed token is renewed by signing in again, and must cost no queued file.
      throw error instanceof Refusal && error.code !== 'unauthenticated' ? error : unreachable();
    } finally {
      causes.forEach((cause) => cause.removeEventListener('abort', abort));
    }
  };
}
