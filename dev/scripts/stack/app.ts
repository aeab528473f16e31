import { once } from 'node:events';
import express from 'express';
import { LOOPBACK, PORTS } from '@/dev/addresses';
import { run, startServer } from './processes';
import { Obstacle } from './script';

/** The app for development: Metro, with fast refresh. */
export function startMetro(logFile: string) {
  return startServer({
    name: 'bundler',
    command: ['expo', 'start', 'dev', '--localhost', `--port=${PORTS.app}`],
    ready: /Waiting on/,
    logFile,
  });
}

/** The app for tests and benchmarks: the production export of the development entry. */
export async function serveExport() {
  const exitCode = await run('expo', ['export', '--platform=web', '--output-dir=dist', 'dev']);
  if (exitCode !== 0) throw new Obstacle('The app did not build.');

  const root = 'dev/dist';
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(PORTS.app, LOOPBACK);
  await once(server, 'listening');
}
