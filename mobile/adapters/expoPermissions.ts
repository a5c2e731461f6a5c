import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import {
  getForegroundPermissionsAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import type { PermissionName, Permissions, PermissionState } from '../types/device';

const PERMISSION_METHODS = {
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
};

/** The permissions requested since the app started. */
const requestedNames = new Set<PermissionName>();

function toPermissionState({ status, android, ios }: LocationPermissionResponse): PermissionState {
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'approximate' : status;
}

export const expoPermissions: Permissions = {
  async getState(name) {
    const response = await PERMISSION_METHODS[name].get();
    // Android reports an expired "Only this time" grant as denied, yet still shows the prompt.
    const canPrompt = !response.granted && response.canAskAgain && !requestedNames.has(name);
    return canPrompt ? 'undetermined' : toPermissionState(response);
  },
  async request(name) {
    requestedNames.add(name);
    return toPermissionState(await PERMISSION_METHODS[name].request());
  },
  openSettings: () => Linking.openSettings(),
};
