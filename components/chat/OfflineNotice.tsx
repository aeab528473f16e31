import { OfflineBanner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineNotice({ className }: { className?: string }) {
  return useIsOnline() ? null : <OfflineBanner className={className} />;
}
