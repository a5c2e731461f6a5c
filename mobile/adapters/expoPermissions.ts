import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import {
  getForegroundPermissionsAsync,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import type { Permissions, PermissionState } from '../types/device';

const PERMISSION_METHODS = {
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
};

function toPermissionState({ status, android, ios }: LocationPermissionResponse): PermissionState {
  const isApproximate = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'approximate' : status;
}

export const expoPermissions: Permissions = {
  getState: async (name) => toPermissionState(await PERMISSION_METHODS[name].get()),
  request: async (name) => toPermissionState(await PERMISSION_METHODS[name].request()),
  openSettings: () => Linking.openSettings(),
};
