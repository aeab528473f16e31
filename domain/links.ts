/** The paths that open a screen, from a shared link or a tapped notification. */
export const linkTo = {
  conversation: (conversationId: string) => `chat/${conversationId}`,
  discover: () => 'discover',
  profile: (uid: string) => `member/${uid}`,
  call: () => 'call',
  futureLock: (lockId: string) => `futurelock/${lockId}`,
  ludoGame: (gameId: string) => `ludo/${gameId}`,
};
