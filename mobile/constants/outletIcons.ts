import type { OutletType } from '@shelfroute/core/records/outlet';

import type { IconName } from '../components/base/Icon';

export const OUTLET_ICONS: Record<OutletType, IconName> = {
  shop: 'storefront-outline',
  kiosk: 'store-outline',
  supermarket: 'cart-outline',
  pharmacy: 'pill',
  other: 'map-marker-outline',
};
