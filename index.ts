import { startApp } from '@/app/startApp';
import { startCrashReports } from '@/lib/sentry';
import { readSettings } from '@/lib/settings';
import { phoneAdapters } from '@/services/phoneAdapters';

const settings = readSettings();

// An operator hands in a MediaStore, a PushService and a CallTransport here: see docs/adapters.md.
startApp({
  ...phoneAdapters,
  firebase: { options: settings.firebase },
  crashes: startCrashReports(settings.sentryDsn),
  operatorLinks: settings.operatorLinks,
});
