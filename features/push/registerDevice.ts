import { retry } from 'es-toolkit/function/retry';
import { peopleApi } from '@/domain/people/api';
import type { PushService } from '@/services/push/pushService';
import { backoff } from '@/utils/backoff';
import type { SessionCore } from '../session/core';

/** Runs at each start, since the system may change an address, and goes on until the server has it. */
export function registerDevice({ call, signal, reportError }: SessionCore, service: PushService) {
  retry(async () => call(peopleApi.registerForPush, { address: await service.register() }), {
    signal,
    delay: backoff,
  }).catch(reportError);
}
