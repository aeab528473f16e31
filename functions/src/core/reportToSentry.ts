import { once } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { defineString } from 'firebase-functions/params';
import { toCrashReport } from '@/domain/crashReport';
import { SECOND } from '@/domain/time';

const dsn = defineString('SENTRY_DSN', {
  description: "The address of the server's Sentry project",
});

// Loaded at the first fault, since the SDK would add to every cold start.
const startSentry = once(async () => {
  const sentry = await import('@sentry/node');
  sentry.initWithoutDefaultIntegrations({
    dsn: dsn.value(),
    integrations: [sentry.linkedErrorsIntegration()],
    beforeSend: toCrashReport,
  });
  return sentry;
});

export async function reportToSentry(error: unknown, uid?: string): Promise<void> {
  logError(error);
  const sentry = await startSentry();
  sentry.captureException(error, { user: { id: uid } });
  // An instance may be frozen as soon as it has answered.
  await sentry.flush(2 * SECOND);
}
