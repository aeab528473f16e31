import { openSettings } from 'expo-linking';
import { authPersistence } from '@/lib/authPersistence';
import type { Adapters } from './adapters';

/** The adapters that a phone provides by itself. */
export const phoneAdapters = {
  authPersistence,
  openSystemSettings: openSettings,
} satisfies Partial<Adapters>;
