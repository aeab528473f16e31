import { doc, setDoc } from 'firebase/firestore';
import { notificationSettingsPath, type NotificationSettings } from '@/domain/push/notice';
import { listenToDocument } from '../listen';
import type { Remote } from '../remote';

export function openNotificationSettings({ firestore, uid, signal }: Remote) {
  const ref = doc(firestore, notificationSettingsPath(uid));
  return {
    watch: (next: (settings: NotificationSettings) => void) =>
      listenToDocument(
        ref,
        (stored) => {
          if (stored.exists() || !stored.metadata.fromCache) next(stored.data() ?? {});
        },
        { signal, includeMetadataChanges: true },
      ),
    change: (settings: NotificationSettings) => setDoc(ref, settings, { merge: true }),
  };
}
