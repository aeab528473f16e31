import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { ErrorState, Spinner } from '@/components/ui';
import { chatApi } from '@/domain/chat/api';
import type { Message } from '@/domain/chat/message';
import { describeError } from '@/domain/refusal';
import { useSession } from '@/hooks/useSession';
import { formatDayAndTime } from '@/utils/dates';
import { QuoteLines } from '../QuoteLines';
import { PeopleSection } from './PeopleSection';
import { PersonLine } from './PersonLine';

const titles = { read: 'Read by', delivered: 'Delivered to', sent: 'Not yet delivered to' };

export function MessageInfo({ message }: { message: Message }) {
  const { call } = useSession();
  const { conversationId, id: messageId } = message;
  const { data, error, refetch } = useQuery({
    // A new tick means a new answer.
    queryKey: ['chat', 'info', conversationId, messageId, message.state],
    queryFn: () => call(chatApi.messageInfo, { conversationId, messageId }),
    gcTime: 0,
  });

  return (
    <>
      <View className="rounded-card bg-sunken p-3">
        <QuoteLines quote={message} title={formatDayAndTime(message.sentAt)} />
      </View>
      {!data &&
        (error ? (
          <ErrorState message={describeError(error)} onRetry={refetch} className="py-8" />
        ) : (
          <Spinner className="py-9" />
        ))}
      {data &&
        Object.entries(titles).map(([tick, title]) => (
          <PeopleSection key={tick} title={title}>
            {data
              .filter(({ state }) => state === tick)
              .map(({ userId, at }) => (
                <PersonLine
                  key={userId}
                  uid={userId}
                  note={at ? formatDayAndTime(at) : undefined}
                />
              ))}
          </PeopleSection>
        ))}
    </>
  );
}
