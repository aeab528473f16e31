type InConversation = { conversationId: string };

export type ChatRoutes = {
  /** Opens at `messageId`, if one is given. */
  Conversation: InConversation & { messageId?: string };
  ArchivedChats: undefined;
  NewChat: undefined;
  NewGroup: undefined;
  GroupInfo: InConversation;
  AddMembers: InConversation;
  Gallery: InConversation;
  NewPoll: InConversation;
};
