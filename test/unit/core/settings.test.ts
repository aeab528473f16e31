import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { readSettings } from '@/lib/settings';

const names = readFileSync('.env.example', 'utf8').match(/^\w+(?==)/gm);

beforeEach(() => names.forEach((name) => vi.stubEnv(name, ` ${name.toLowerCase()} `)));
afterEach(() => vi.unstubAllEnvs());

test('the example file names every setting, and pasted space is dropped', () => {
  expect(readSettings().firebase.projectId).toBe('expo_public_firebase_project_id');
});

test.each(names)('without %s the start stops, and names it', (name) => {
  vi.stubEnv(name, '');
  expect(readSettings).toThrow(name);
});
