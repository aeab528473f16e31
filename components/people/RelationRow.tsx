import { pairId } from '@/domain/ids';
import { handleOf } from '@/domain/people/person';
import { usePerson } from '@/hooks/people/usePerson';
import { useRelation } from '@/hooks/people/useRelation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { PersonRow } from './PersonRow';
import { RelationButtons } from './RelationButtons';

export function RelationRow({ uid }: { uid: string }) {
  const { uid: self } = useSession();
  const navigation = useAppNavigation();
  const handle = handleOf(usePerson(uid));
  const { kind } = useRelation(uid);
  const openChat = () => navigation.navigate('Conversation', { conversationId: pairId(self, uid) });

  return (
    <PersonRow
      uid={uid}
      subtitle={kind === 'sent' && handle ? `${handle} · Request sent` : handle}
      actions={<RelationButtons uid={uid} size="small" onMessage={openChat} />}
    />
  );
}
