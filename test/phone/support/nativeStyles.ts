import { execFileSync } from 'node:child_process';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
// Under Jest, NativeWind leaves it to the test to register React Native's components.
import 'react-native-css-interop/dist/runtime/components';

// What Metro makes of global.css for a phone.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' },
);
StyleSheet.registerCompiled(
  cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }),
);
