import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { PersonRow } from '@/components/people/PersonRow';
import { cn, IconDisc, Text } from '@/components/ui';
import type { Lock } from '@/domain/futurelock/lock';
import { isReadyFor } from '@/domain/futurelock/sections';
import { useCorrespondent } from '@/hooks/futurelock/useCorrespondent';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { standingOf } from './wording';

const icons = { locked: LockKeyhole, openable: LockKeyholeOpen, opened: MailOpen };

export function LockRow({ lock }: { lock: Lock }) {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const other = useCorrespondent(lock);
  const isReady = isReadyFor(lock, uid);
  const tone = isReady ? 'accent' : 'muted';

  return (
    <PersonRow
      uid={other.uid}
      title={other.line}
      subtitle={
        <Text variant="caption" tone={tone} className={cn('text-left', isReady && 'font-semibold')}>
          {standingOf(lock, uid)}
        </Text>
      }
      trailing={<IconDisc icon={icons[lock.state]} tone={tone} />}
      className={cn(isReady && 'border-primary')}
      onPress={() => navigation.navigate('FutureLockDetail', { lockId: lock.id })}
    />
  );
}
