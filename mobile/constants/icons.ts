import type { OutletType } from '@shelfroute/core/records/outlet';
import type { TaskStep } from '@shelfroute/core/records/task';

import type { IconName } from '../components/base/Icon';

export const STEP_ICONS = {
  questionnaire: 'clipboard-text-outline',
  media: 'camera-outline',
  stock: 'package-variant-closed',
  order: 'cart-outline',
} satisfies Record<TaskStep, IconName>;

export const OUTLET_ICONS: Record<OutletType, IconName> = {
  shop: 'storefront-outline',
  kiosk: 'store-outline',
  supermarket: 'cart-outline',
  pharmacy: 'pill',
  other: 'map-marker-outline',
};

export const CAPTURE_PERMISSION_ICONS = {
  camera: 'camera-off-outline',
  microphone: 'microphone-off',
} as const;

export type CapturePermission = keyof typeof CAPTURE_PERMISSION_ICONS;
