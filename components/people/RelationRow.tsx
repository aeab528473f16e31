import { pairId } from '@/domain/ids';
import { useRelation } from '@/hooks/people/useRelation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { PersonRow } from './PersonRow';
import { RelationButtons } from './RelationButtons';

export function RelationRow({ uid }: { uid: string }) {
  const { uid: self } = useSession();
  const navigation = useAppNavigation();
  const { kind } = useRelation(uid);
  const openChat = () => navigation.navigate('Conversation', { conversationId: pairId(self, uid) });

  return (
    <PersonRow
      uid={uid}
      note={kind === 'sent' ? 'Request sent' : undefined}
      actions={<RelationButtons uid={uid} size="small" onMessage={openChat} />}
    />
  );
}
