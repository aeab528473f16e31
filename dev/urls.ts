import { LOOPBACK, PORTS, PROJECT_ID } from './addresses';

export const localUrl = (server: keyof typeof PORTS) => `http://${LOOPBACK}:${PORTS[server]}`;

export const functionUrl = (name: string) =>
  `${localUrl('functions')}/${PROJECT_ID}/us-central1/${name}`;
