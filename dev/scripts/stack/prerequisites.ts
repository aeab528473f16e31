import { once } from 'node:events';
import { createServer } from 'node:net';
import { execa } from 'execa';
import { findChromium, findProgram } from '@/dev/programs';
import { Obstacle } from './script';

export async function requireEmulatorTools() {
  if (!findProgram('firebase')) {
    throw new Obstacle('The Firebase CLI is missing: run `npm install -g firebase-tools@14`.');
  }
  // macOS has a `java` on its PATH even when no Java is installed.
  const java = await execa('java', ['-version'], { reject: false });
  if (java.failed) throw new Obstacle('Java is missing: the emulators need version 17 or later.');
}

export function requireChromium() {
  if (!findChromium()) {
    throw new Obstacle('Chromium is missing: put it on the PATH, or set CHROMIUM_PATH.');
  }
}

export async function requireFreePorts(ports: Record<string, number>) {
  for (const [use, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening').catch(() => {
      throw new Obstacle(`Port ${port} (${use}) is busy: stop what holds it, then try again.`);
    });
    await once(probe.close(), 'close');
  }
}
