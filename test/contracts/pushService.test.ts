import { expect, test } from 'vitest';
import { LOOPBACK } from '@/dev/addresses';
import { localPushService } from '@/dev/push/localPushService';
import { storedPushes } from '@/dev/push/mailbox';
import { db } from '@/test/support/admin';
import { newCaller } from '@/test/support/peopleCallers';
import { memoryTray } from '@/test/support/pushTray';
import { pushContract } from './pushService';

async function openDevice() {
  const { backend, deviceId } = await newCaller();
  const tray = memoryTray();
  return {
    deviceId,
    service: localPushService(LOOPBACK, tray)(backend.getIdToken),
    shown: tray.shown,
  };
}

pushContract('the local stand-in', { sender: storedPushes, openDevice });

test('the local stand-in serves no device that has been signed out', async () => {
  const { deviceId, service } = await openDevice();
  await db.doc(`devices/${deviceId}`).delete();
  await expect(service.register()).rejects.toThrow('401');
});
