export const CAPTURE_PERMISSION_ICONS = {
  camera: 'camera-off-outline',
  microphone: 'microphone-off',
} as const;

export type CapturePermission = keyof typeof CAPTURE_PERMISSION_ICONS;
