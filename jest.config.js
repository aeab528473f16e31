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
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        `/node_modules/(?!${untranspiled.join('|')})`,
        '/node_modules/react-native-(reanimated|worklets)/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    };
  }),
};
