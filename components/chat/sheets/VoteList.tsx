import type { Message } from '@/domain/chat/message';
import { votersFor } from '@/hooks/chat/usePoll';
import { PeopleSection } from './PeopleSection';
import { PersonLine } from './PersonLine';

export function VoteList({ message }: { message: Message }) {
  if (message.content.kind !== 'poll') return null;
  return message.content.options.map((option, index) => (
    <PeopleSection key={index} title={option}>
      {votersFor(message, index).map((uid) => (
        <PersonLine key={uid} uid={uid} />
      ))}
    </PeopleSection>
  ));
}
