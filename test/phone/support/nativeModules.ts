import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { AppState, NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => require('@/test/support/sqlFiles').nodeSqlConnection(),
  deleteDatabaseAsync: async () => {},
}));

const mockGranted = async () => ({ status: 'granted', granted: true });
const mockPlayer = {
  status: 'readyToPlay',
  addListener: () => ({ remove() {} }),
  generateThumbnailsAsync: async () => [],
  play() {},
  pause() {},
  release() {},
};
const mockRecorder = {};

jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  requestRecordingPermissionsAsync: () => mockGranted(),
  setAudioModeAsync: async () => {},
  useAudioPlayer: () => mockPlayer,
  useAudioPlayerStatus: () => ({ isLoaded: true }),
  useAudioRecorder: () => mockRecorder,
}));

jest.mock('expo-video', () => ({
  createVideoPlayer: () => mockPlayer,
  useVideoPlayer: () => mockPlayer,
  VideoView: 'VideoView',
}));

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: () => mockGranted(),
    getMicrophonePermissionsAsync: () => mockGranted(),
  },
  CameraView: 'CameraView',
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: () => mockGranted(),
  getPresentedNotificationsAsync: async () => [],
  requestPermissionsAsync: () => mockGranted(),
  setNotificationChannelAsync: async () => {},
  setNotificationHandler() {},
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('@/app.json').expo },
}));

Object.assign(NativeModules, {
  RNCDatePicker: { open: jest.fn(async () => ({ action: 'dismissedAction' })) },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  ViewRecorder: {},
});

AppState.currentState = 'active';
