import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';

export const permissions = {
  camera: {
    check: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  // Of the two libraries' ways, this check never prompts and this request leaves no microphone open.
  microphone: {
    check: Camera.getMicrophonePermissionsAsync,
    request: requestRecordingPermissionsAsync,
  },
};

export type PermissionKind = keyof typeof permissions;
