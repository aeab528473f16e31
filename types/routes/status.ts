export type StatusRoutes = { StatusComposer: undefined; StatusViewer: { ownerId: string } };
