import { invariant } from 'es-toolkit/util/invariant';
import { createContext, use } from 'react';
import type { Client } from '@/features/startClient';
import type { Adapters } from '@/services/adapters';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  invariant(client, 'useClient needs a ClientContext above it.');
  return client;
}

export function useAdapters(): Adapters {
  return useClient().adapters;
}
