import {
  getPathFromState,
  NavigationContainerRefContext,
  useLinkTo,
  type LinkingOptions,
} from '@react-navigation/native';
import { use, useEffect } from 'react';
import { selectIsForeground } from '@/features/device/slice';
import type { Routes } from '@/types/routes';
import { useLiveState } from '../useLiveState';
import { useSession } from '../useSession';

/** Opens the screen of a tapped notification, and tells push which screen is in view. */
export function useNoticeLinks({ config }: LinkingOptions<Routes>): void {
  const { push, adapters } = useSession();
  const container = use(NavigationContainerRefContext);
  const isForeground = useLiveState(selectIsForeground);
  const open = useLinkTo();

  useEffect(() => adapters.notificationTray.onTap((link) => open(`/${link}`)), [adapters, open]);

  useEffect(() => {
    function tell() {
      const state = isForeground ? container?.getRootState() : undefined;
      push.setLinkInView(state && getPathFromState(state, config).slice(1).split('?')[0]);
    }
    tell();
    return container?.addListener('state', tell);
  }, [container, config, push, isForeground]);
}
