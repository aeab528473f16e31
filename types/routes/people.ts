export type PeopleRoutes = {
  Profile: { uid: string };
  Report: { uid: string; message?: { conversationId: string; messageId: string } };
  BlockedPeople: undefined;
  NotificationSettings: undefined;
};
