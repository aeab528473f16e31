import { captureException, init, setUser } from '@sentry/react-native';

export function startCrashReports(dsn: string) {
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return {
    report: (error: unknown) => void captureException(error),
    identify: (uid: string | null) => setUser(uid ? { id: uid } : null),
  };
}
