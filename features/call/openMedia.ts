import { debounce } from 'es-toolkit/function/debounce';
import { once } from 'es-toolkit/function/once';
import type { CallRecord } from '@/domain/call/record';
import { SECOND } from '@/domain/time';
import type { CallTransport, ConnectOptions } from '@/services/call/callTransport';
import { createSignalWriter } from '@/services/call/signals';
import type { SessionCore } from '../session/core';
import { followControls } from './followControls';
import { createGate } from './gate';

/** A third of the silence limit, so that a lost pulse does not end a call. */
const PULSE_INTERVAL = 10 * SECOND;

/** Opens this end's connection, which lasts until the scope's signal aborts. */
export function openMedia(
  scope: SessionCore,
  transport: CallTransport,
  record: CallRecord,
  { onLink, onError }: Pick<ConnectOptions, 'onLink' | 'onError'>,
) {
  const write = createSignalWriter(scope, record.id);
  const outgoing = createGate<string>();
  // The first sound and picture go first.
  const pulseSoon = debounce(write.pulse, SECOND / 2, scope);
  let isLinked = false;

  const connection = transport.connect({
    isCaller: record.callerId === scope.uid,
    send: outgoing.push,
    onLink(isUp) {
      if (isUp === isLinked) return;
      isLinked = isUp;
      // Also as it breaks: the link was up until now, so the time to mend it counts from here.
      if (isUp) pulseSoon();
      else write.pulse();
      onLink(isUp);
    },
    onError,
  });
  const pulses = setInterval(() => isLinked && write.pulse(), PULSE_INTERVAL);
  scope.signal.addEventListener('abort', () => {
    clearInterval(pulses);
    connection.close();
  });

  return {
    isLinked: () => isLinked,
    receive: (signal: string) => connection.receive(signal),
    /** The server has given this device the call, so it may signal, and take microphone and camera. */
    goLive: once(() => {
      outgoing.open(write.transport);
      followControls(scope, connection, { onPresence: write.presence, onError });
    }),
  };
}
