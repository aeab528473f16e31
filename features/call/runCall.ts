import { debounce } from 'es-toolkit/function/debounce';
import { callApi } from '@/domain/call/api';
import { RING_TIME, SILENCE_LIMIT } from '@/domain/call/machine';
import { endPhaseFor, type EndPhase } from '@/domain/call/phase';
import type { CallRecord } from '@/domain/call/record';
import { describeError } from '@/domain/refusal';
import { SECOND } from '@/domain/time';
import type { CallTransport } from '@/services/call/callTransport';
import { watchCall } from '@/services/call/records';
import { watchSignals } from '@/services/call/signals';
import type { SessionCore } from '../session/core';
import { createGate } from './gate';
import { openMedia } from './openMedia';
import { callChanged, callOpened, type CurrentCall, type Opening } from './slice';

/** The server ends a call in time. A device does so only when it cannot hear the server. */
const GRACE = 5 * SECOND;

export type RunningCall = ReturnType<typeof runCall>;

/** Takes this device through one call. Whatever ends it releases all that it holds. */
export function runCall(
  core: SessionCore,
  transport: CallTransport,
  opening: Opening,
  onEnd: (phase: EndPhase, record: CallRecord | undefined, problem: string | null) => void,
) {
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const scope = { ...core, signal };
  const release = () => lifetime.abort();
  const show = (change: Partial<CurrentCall>) => core.store.dispatch(callChanged(change));

  const incoming = createGate<string>();
  const ringOut = debounce(() => end('unanswered'), RING_TIME + GRACE, { signal });
  const giveUpLink = debounce(() => end('failed'), SILENCE_LIMIT + GRACE, { signal });
  // A tick later, since drawing the next screen first would hold back the request and the reply.
  const awaitLinkSoon = debounce(awaitLink, 0, { signal });
  let record: CallRecord | undefined;
  let media: ReturnType<typeof openMedia> | undefined;

  function end(phase: EndPhase, problem: string | null = null) {
    if (signal.aborted) return;
    core.signal.removeEventListener('abort', release);
    release();
    onEnd(phase, record, problem);
  }

  function fail(error: unknown) {
    if (signal.aborted) return;
    awaitLinkSoon.flush();
    core.reportError(error);
    end('failed', describeError(error));
  }

  function onLink(isUp: boolean) {
    show({ phase: isUp ? 'connected' : 'reconnecting' });
    if (isUp) giveUpLink.cancel();
    else giveUpLink();
  }

  function connect(to: CallRecord) {
    if (!media) {
      media = openMedia(scope, transport, to, { onLink, onError: fail });
      incoming.open(media.receive);
    }
    return media;
  }

  function awaitLink() {
    if (media?.isLinked()) return;
    show({ phase: 'connecting' });
    giveUpLink();
  }

  function listen({ id: callId }: CallRecord) {
    ringOut();
    watchCall(scope, callId, { onChange: follow, onErased: () => end('ended') });
    watchSignals(
      scope,
      { callId, peerId: opening.peerId },
      { onTransport: incoming.push, onPresence: (peer) => show({ peer }) },
    );
  }

  /** Takes the record from a listener or from the server's answer, whichever comes first. */
  function follow(next: CallRecord) {
    const before = record;
    if (signal.aborted || (before && next.state === 'ringing')) return;
    record = next;
    const ending = endPhaseFor(next, core);
    if (ending) return end(ending);

    if (!before) listen(next);
    if (next.deviceIds.includes(core.deviceId)) connect(next).goLive();
    if (next.state === 'answered' && before?.state !== 'answered') {
      ringOut.cancel();
      show({ answeredAt: next.answeredAt });
      awaitLink();
    }
  }

  /** The transport prepares its reply while the server decides which device gets the call. */
  async function accept() {
    if (!record || media) return;
    try {
      awaitLinkSoon();
      connect(record);
      follow(await core.call(callApi.answer, { callId: record.id }));
    } catch (error) {
      // The listener may have brought the answer that the request lost.
      if (record.state === 'ringing') fail(error);
    }
  }

  core.signal.addEventListener('abort', release);
  core.store.dispatch(callOpened(opening));
  return { follow, accept, end, fail };
}
