import type { Answering, PollContent } from '@/domain/chat/content';
import type { Chat, ChatSettings } from '@/domain/chat/conversation';
import type { BareMessage, Message, MessageKey } from '@/domain/chat/message';
import type { Local } from '@/domain/media/types';
import type { ChatTotals } from '@/services/chat/local/summaries';
import type { Observable } from '@/utils/observable';

// In every observable here, whatever did not change keeps its identity, at any depth.

interface ChatListState {
  isLoading: boolean;
  /** Pinned first, then by their last message. */
  chats: Chat[];
  hasMore: boolean;
}

export interface ChatList extends Observable<ChatListState> {
  loadMore(): Promise<void>;
}

export interface TimelineState {
  isLoading: boolean;
  /** Oldest first. Those still in the outbox come last. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** Why the last load failed. `loadOlder` tries again, and so does coming back online. */
  error: unknown;
  /** What was unread on opening. It stays while anything is subscribed. */
  unread: { firstId: string; count: number } | null;
}

/** An unbroken stretch of one conversation. It frees itself once nothing is subscribed. */
export interface Timeline extends Observable<TimelineState> {
  loadOlder(): Promise<void>;
  loadNewer(): Promise<void>;
  /** Brings that message into `messages`. Gives false if this member cannot see it. */
  jumpTo(messageId: string): Promise<boolean>;
  jumpToLatest(): Promise<void>;
  /** Only while the reader is at the end may a very long stretch let its oldest messages go. */
  setAtEnd(isAtEnd: boolean): void;
}

/**
 * Each of these is drawn at once and works offline. It resolves when it would outlive a restart;
 * if it rejects, nothing was queued.
 */
export interface Sending {
  sendText(conversationId: string, text: string, answering?: Answering): Promise<void>;
  /** Each file is a message of its own. The first carries the caption and the reply. */
  sendMedia(
    conversationId: string,
    files: Local[],
    options?: Answering & { caption?: string },
  ): Promise<void>;
  sendPoll(conversationId: string, poll: Omit<PollContent, 'kind'>): Promise<void>;
  forward(message: BareMessage, conversationIds: string[]): Promise<void>;
  /** Null withdraws. */
  react(message: MessageKey, emoji: string | null): Promise<void>;
  /** An empty list withdraws. */
  vote(message: MessageKey, choices: number[]): Promise<void>;
  changeSettings(conversationId: string, change: Partial<ChatSettings>): Promise<void>;
  deleteForMe(message: MessageKey): Promise<void>;
}

/** `session.chat`. Groups and Message info are plain calls: see `chatApi`. */
export interface ChatArea extends Sending {
  inbox: ChatList;
  archive: ChatList;
  totals: Observable<ChatTotals>;
  /** Undefined while it is being read; null if this device knows no such chat. */
  chat(conversationId: string): Observable<Chat | null | undefined>;
  /** Starts loading at once, so it may be called ahead of opening a chat. */
  timeline(conversationId: string, options?: { around?: string }): Timeline;
  /** The timeline of a chat's photos and videos. */
  gallery(conversationId: string): Timeline;
  /** Until the returned function is called, the chat is read whenever the app is in front. */
  view(conversationId: string): () => void;

  retry(message: MessageKey): Promise<void>;
  /** Takes a queued or failed message back, and cancels its upload. */
  discard(message: MessageKey): Promise<void>;
  /** The messages that signing out would lose. */
  unsentCount: Observable<number>;

  /** These two change history, so they are refused offline. */
  edit(message: Message, text: string): Promise<void>;
  deleteForEveryone(message: Message): Promise<void>;

  /** Cheap enough for every keystroke. Sending a text clears the draft. */
  saveDraft(conversationId: string, text: string): void;
  /** The uids of those who are typing. */
  typing(conversationId: string): Observable<string[]>;
  /** Cheap enough for every keystroke. */
  announceTyping(conversationId: string): void;

  searchChats(query: string): Promise<Chat[]>;
  /** The newest hits. */
  searchMessages(query: string, conversationId?: string): Promise<BareMessage[]>;
}
