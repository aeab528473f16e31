import { useEffect, useState } from 'react';
import type { StatusView } from '@/domain/status/status';
import { useSession } from '../useSession';

/** Who has viewed one's own status. It is missing until the server has answered. */
export function useStatusViews(id: string): StatusView[] | undefined {
  const { status } = useSession();
  const [answer, setAnswer] = useState<{ id: string; views: StatusView[] }>();
  useEffect(() => status.watchViews(id, (views) => setAnswer({ id, views })), [status, id]);
  return answer?.id === id ? answer.views : undefined;
}
