import type { TaskStep } from '@shelfroute/core/records/task';

import type { IconName } from '../components/base/Icon';

export const STEP_ICONS = {
  questionnaire: 'clipboard-text-outline',
  media: 'camera-outline',
  stock: 'package-variant-closed',
  order: 'cart-outline',
} satisfies Record<TaskStep, IconName>;
