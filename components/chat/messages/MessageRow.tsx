import { useRecyclingState } from '@shopify/flash-list';
import { isLine, type TimelineRow } from '@/hooks/chat/rows';
import { DayLine } from './DayLine';
import { EventLine } from './EventLine';
import { FoldedMessage } from './FoldedMessage';
import { MemberMessage } from './MemberMessage';
import { UnreadLine } from './UnreadLine';

function RowBody({ row }: { row: TimelineRow }) {
  const [message] = row.messages;
  const [isUnfolded, setIsUnfolded] = useRecyclingState(false, [message.id]);

  if (isLine(message)) return <EventLine message={message} />;
  if (message.isFolded && !isUnfolded) return <FoldedMessage onShow={() => setIsUnfolded(true)} />;
  return <MemberMessage row={row} />;
}

export function MessageRow({ row }: { row: TimelineRow }) {
  return (
    <>
      {row.startsDay && <DayLine at={row.messages[0].sentAt} />}
      {row.unreadCount > 0 && <UnreadLine count={row.unreadCount} />}
      <RowBody row={row} />
    </>
  );
}
