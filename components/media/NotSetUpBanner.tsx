import { Banner } from '@/components/ui';
import { notSetUp } from '@/domain/media/refusals';
import { useSession } from '@/hooks/useSession';

/** Drawn only where the operator has handed in no media store. */
export function NotSetUpBanner() {
  const { isSetUp } = useSession().media;
  return isSetUp ? null : <Banner tone="warning" message={notSetUp().message} className="my-1" />;
}
