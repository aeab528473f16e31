const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'rn-emoji-keyboard',
  'firebase',
  '@firebase',
  '@reduxjs',
  'react-redux',
  'immer',
  '@noble',
];

/** Jest only renders the screens as each phone would; Vitest runs everything else. */
module.exports = {
  testTimeout: 120_000,
  // The app is made to run until it is killed, so timers of its caches outlive the last test.
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => {
    const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
      moduleNameMapper: {
        '\\.css$': '<rootDir>/test/phone/support/nativeStyles.ts',
        '^@/(.*)$': '<rootDir>/$1',
      },
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller }] },
      transformIgnorePatterns: [
        `/node_modules/(?!${untranspiled.join('|')})`,
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    };
  }),
};
