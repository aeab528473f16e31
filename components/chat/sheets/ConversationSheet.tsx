import { Sheet } from '@/components/ui';
import { useConversation, useLiveMessage, type OpenSheet } from '@/hooks/chat/useConversation';
import { useObservable } from '@/hooks/useObservable';
import { SearchInChat } from '../search/SearchInChat';
import { ChatMenu } from './ChatMenu';
import { EmojiPicker } from './EmojiPicker';
import { ForwardPicker } from './ForwardPicker';
import { MessageInfo } from './MessageInfo';
import { MessageMenu } from './MessageMenu';
import { ReactionList } from './ReactionList';
import { VoteList } from './VoteList';

const sheets = {
  chat: { title: 'Chat options', fill: false, Content: ChatMenu },
  search: { title: 'Search this chat', fill: true, Content: SearchInChat },
  message: { title: 'Message options', fill: false, Content: MessageMenu },
  emoji: { title: 'Pick a reaction', fill: true, Content: EmojiPicker },
  reactions: { title: 'Reactions', fill: false, Content: ReactionList },
  votes: { title: 'Votes', fill: false, Content: VoteList },
  info: { title: 'Message info', fill: false, Content: MessageInfo },
  forward: { title: 'Forward to', fill: true, Content: ForwardPicker },
};

function AboutMessage({ kind, message }: Extract<OpenSheet, { message: unknown }>) {
  const { Content } = sheets[kind];
  return <Content message={useLiveMessage(message)} />;
}

function SheetContent({ open }: { open: OpenSheet }) {
  if ('message' in open) return <AboutMessage {...open} />;
  const { Content } = sheets[open.kind];
  return <Content />;
}

/** The conversation's one sheet. Its content exists only while it is open. */
export function ConversationSheet() {
  const { sheet } = useConversation();
  const open = useObservable(sheet);
  const { title, fill } = sheets[open?.kind ?? 'chat'];

  return (
    <Sheet visible={open !== null} title={title} fill={fill} onClose={() => sheet.set(null)}>
      {open && <SheetContent open={open} />}
    </Sheet>
  );
}
