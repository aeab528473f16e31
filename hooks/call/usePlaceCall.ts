import type { CallKind } from '@/domain/call/record';
import { selectIsInCall } from '@/features/call/slice';
import { selectIsOnline } from '@/features/device/slice';
import type { PermissionKind } from '@/services/media/permissions';
import { usePermission } from '../media/usePermission';
import { useAttempt } from '../useAttempt';
import { useConfirm, useToast } from '../useOverlays';
import { useSession } from '../useSession';

const NEEDS: Record<CallKind, PermissionKind[]> = {
  voice: ['microphone'],
  video: ['microphone', 'camera'],
};

export function usePlaceCall() {
  const { calls, store } = useSession();
  const permissions = { microphone: usePermission('microphone'), camera: usePermission('camera') };
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();

  async function offerSettings(kind: CallKind, need: PermissionKind) {
    const agrees = await confirm({
      title: `Allow the ${need}?`,
      message: `Morrow needs the ${need} for a ${kind} call.`,
      confirmLabel: 'Allow in Settings',
      cancelLabel: 'Not now',
    });
    if (agrees) permissions[need].openSettings();
  }

  async function place(calleeId: string, kind: CallKind) {
    if (!calls) return toast("Calls aren't set up.");
    if (selectIsInCall(store.getState())) return toast("You're already in a call.");
    if (!selectIsOnline(store.getState())) return toast("You're offline.", 'error');
    for (const need of NEEDS[kind]) {
      if (!(await permissions[need].request())) return offerSettings(kind, need);
    }
    calls.place(calleeId, kind);
  }

  return {
    place: (calleeId: string, kind: CallKind) => void attempt(place(calleeId, kind)),
    isBlocked: (kind: CallKind) => NEEDS[kind].some((need) => permissions[need].isBlocked),
  };
}
