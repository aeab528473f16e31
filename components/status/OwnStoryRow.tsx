import Plus from 'lucide-react-native/icons/plus';
import { Button, Row } from '@/components/ui';
import { selectOwnEntries } from '@/features/status/slice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveState } from '@/hooks/useLiveState';
import { useSession } from '@/hooks/useSession';
import { formatTimeAgo } from '@/utils/dates';
import { StatusRing } from './StatusRing';

export function OwnStoryRow({ now }: { now: number }) {
  const { uid: ownerId } = useSession();
  const navigation = useAppNavigation();
  const entries = useLiveState(selectOwnEntries);
  const latest = entries.at(-1);
  const compose = () => navigation.navigate('StatusComposer');

  return (
    <Row
      leading={<StatusRing story={{ ownerId, entries }} />}
      title="My status"
      subtitle={latest ? formatTimeAgo(latest.createdAt, now) : 'Shows for 24 hours'}
      onPress={latest ? () => navigation.navigate('StatusViewer', { ownerId }) : compose}
      actions={<Button size="small" icon={Plus} label="Add" onPress={compose} />}
    />
  );
}
