import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { NotificationSettings } from '@/domain/push/notice';
import { useSession } from '../useSession';

/** `settings` is missing until the server has answered. A change shows in it at once. */
export function useNotificationSettings() {
  const { push } = useSession();
  const [settings, setSettings] = useState<NotificationSettings>();
  useEffect(() => push.settings.watch(setSettings), [push]);
  const { mutate: change, error } = useMutation({ mutationFn: push.settings.change });
  return { settings, change, error };
}
