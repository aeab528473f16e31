import { use, useEffect, useId } from 'react';
import { OverlayContentContext, useOverlayCommands } from '@/hooks/useOverlays';

interface Props {
  /** Its window is going away, so a dialog waits for the host behind it. */
  closing?: boolean;
}

/**
 * Where dialogs and toasts are drawn. A modal window covers the app's own, and iOS presents only
 * from the one in front, so each such window has a host and the newest host draws.
 */
export function OverlayHost({ closing }: Props) {
  const id = useId();
  const { addHost } = useOverlayCommands();
  const { frontHost, dialog, toast } = use(OverlayContentContext);

  useEffect(() => addHost(id), [addHost, id]);

  if (frontHost !== id) return null;
  return (
    <>
      {toast}
      {!closing && dialog}
    </>
  );
}
