export type FutureLockRoutes = {
  FutureLockComposer: { recipientId?: string } | undefined;
  FutureLockDetail: { lockId: string };
};
