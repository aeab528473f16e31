import { captureException, init, setUser } from '@sentry/react-native';
import { toCrashReport } from '@/domain/crashReport';

export function startCrashReports(dsn: string) {
  init({
    dsn,
    beforeSend: toCrashReport,
    // A native crash is sent without passing `beforeSend`, so nothing is gathered for it to carry.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
  });
  return {
    report: (error: unknown) => void captureException(error),
    identify: (uid: string | null) => setUser(uid ? { id: uid } : null),
  };
}
