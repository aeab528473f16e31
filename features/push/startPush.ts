import type { Push } from '@/domain/push/notice';
import { openNotificationSettings } from '@/services/push/notificationSettings';
import { oneAtATime } from '@/utils/oneAtATime';
import type { SessionCore } from '../session/core';
import { registerDevice } from './registerDevice';

export function startPush(core: SessionCore) {
  const { adapters, backend, uid, signal, reportError } = core;
  const tray = adapters.notificationTray;
  const service = adapters.connectPushService?.(backend.getIdToken);
  // A withdrawal must not overtake the notice that it takes back.
  const inTurn = oneAtATime();
  let linkInView: string | undefined;

  async function receive(push: Push): Promise<void> {
    if (push.to !== uid) return;
    if (push.kind === 'withdraw') await tray.dismiss(({ id }) => id === push.noticeId);
    else if (push.notice.link !== linkInView) await service?.schedule(push.notice);
  }

  if (service) {
    registerDevice(core, service);
    const stop = service.onMessage((push) => void inTurn(() => receive(push)).catch(reportError));
    signal.addEventListener('abort', stop);
    core.onErase(() => inTurn(() => tray.dismiss(() => true)));
  }

  return {
    isSetUp: service !== undefined,
    settings: openNotificationSettings(core),
    /** Names the screen that the member is looking at, whose notices are no longer news. */
    setLinkInView(link: string | undefined): void {
      linkInView = link;
      if (link) inTurn(() => tray.dismiss((notice) => notice.link === link)).catch(reportError);
    },
  };
}
