import { futureLockApi } from '@/domain/futurelock/api';
import type { Area } from '../core/area';
import { serve } from '../core/serve';
import { followBlock, releaseDue, settle } from './delivery';
import { deleteLock, eraseLocksOf } from './erasure';
import { masterSecrets } from './keyring';
import { openLock } from './opening';
import { sealLock } from './sealing';

const handlers = { seal: sealLock, open: openLock, delete: deleteLock };

export const futurelock: Area = {
  functions: (server) => ({
    futurelock: serve(server, futureLockApi, handlers, { secrets: [masterSecrets] }),
  }),
  onTimer: settle,
  sweep: releaseDue,
  onBlockChange: followBlock,
  eraseMember: eraseLocksOf,
};
