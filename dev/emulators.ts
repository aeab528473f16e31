import type { FirebaseSettings } from '@/lib/firebase';
import { PORTS, PROJECT_ID } from './addresses';

export function emulatorSettings(host: string): FirebaseSettings {
  return {
    options: { projectId: PROJECT_ID, apiKey: 'emulator', appId: 'emulator' },
    emulators: { host, ports: PORTS },
  };
}
