import { execa } from 'execa';
import { describe, expect, test } from 'vitest';
import { dependencies as standInPackages } from '@/dev/package.json';

async function answerOf(root: string, command: string, ...words: string[]) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { stdout } = await execa(command, [...words, '--json'], {
    cwd: root,
    env,
    preferLocal: true,
  });
  return JSON.parse(stdout);
}

/** The packages whose native code a build of this root would hold. */
async function linkedIn(root: string, platform: string) {
  const ask = (question) =>
    answerOf(root, 'expo-modules-autolinking', question, `--platform=${platform}`);
  const { modules } = await ask('resolve');
  const { dependencies } = await ask('react-native-config');
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('the release links no stand-in, and development links all that the release does', async () => {
    const release = await linkedIn('.', platform);
    expect(release).toEqual(expect.arrayContaining(['expo-sqlite', 'react-native-screens']));
    expect(release.filter((name) => name in standInPackages)).toEqual([]);
    expect(await linkedIn('dev', platform)).toEqual(
      expect.arrayContaining([...release, 'react-native-webrtc']),
    );
  });
});

test('the release explains each permission in its own words, and answers no development link', async () => {
  const config = await answerOf('.', 'expo', 'config', '--type=introspect');
  const { ios, android } = config._internal.modResults;

  const explained = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(explained.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of explained) expect(ios.infoPlist[key]).toMatch(/^Morrow /);
  expect(JSON.stringify([ios.infoPlist, android.manifest])).not.toContain('exp+');
});
