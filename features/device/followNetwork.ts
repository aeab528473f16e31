import { debounce } from 'es-toolkit/function/debounce';
import { SECOND } from '@/domain/time';
import { setConnected, watchServerReach } from '@/services/connection';
import type { SessionCore } from '../session/core';
import { watchState } from '../watchState';
import { selectIsForeground, serverReachChanged } from './slice';

/** A reconnection that is quicker than this is not shown as being offline. */
const GRACE = 3 * SECOND;

/** After this long in the background, the system may have cut the socket without a word. */
const STALE_AFTER = 30 * SECOND;

/** Keeps Firestore in step with the network, so that it reconnects at once and not after a back-off. */
export function followNetwork(core: SessionCore): void {
  const { firestore, store, signal, reportError } = core;
  const connect = (isConnected: boolean) =>
    void setConnected(firestore, isConnected).catch(reportError);

  watchState(core, ({ device }) => device.hasNetwork, connect);

  let leftAt = Infinity;
  watchState(core, selectIsForeground, (isForeground) => {
    if (!isForeground) leftAt = Date.now();
    else if (Date.now() - leftAt > STALE_AFTER) {
      connect(false);
      connect(store.getState().device.hasNetwork);
    }
  });

  const markCutOff = debounce(() => store.dispatch(serverReachChanged(false)), GRACE, { signal });
  const markReached = () => {
    markCutOff.cancel();
    store.dispatch(serverReachChanged(true));
  };
  watchServerReach(core, (reachesServer) => (reachesServer ? markReached() : markCutOff()));
  signal.addEventListener('abort', markReached);
}
