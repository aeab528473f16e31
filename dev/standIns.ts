import type { Adapters } from '@/services/adapters';
import { emulatorSettings } from './emulators';

/** The stand-ins that a browser and a phone share. `host` runs `npm run dev`. */
export function sharedStandIns(host: string) {
  return {
    firebase: emulatorSettings(host),
    crashes: { report: (error) => console.error('App fault:', error), identify: () => undefined },
    operatorLinks: {
      terms: 'https://morrow.example/terms',
      privacy: 'https://morrow.example/privacy',
      support: 'mailto:support@morrow.example',
    },
  } satisfies Partial<Adapters>;
}
