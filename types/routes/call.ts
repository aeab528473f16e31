export type CallRoutes = { Call: undefined };
