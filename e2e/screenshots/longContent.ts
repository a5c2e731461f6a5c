import { getTaskOutletFields } from '@shelfroute/core/taskFields';

import type { TestOrganisation } from '../support/organisation';

/** 120 characters. */
export const LONG_NAME =
  'Consumer Cooperative of the Northern Riverside District Food and Household Goods Store Number 12 by the Old Railway Yard';

/** Adds an outlet and a product that are named `LONG_NAME`, and a task at that outlet. */
export async function addLongContent(organisation: TestOrganisation) {
  const outlet = await organisation.addOutlet({ name: LONG_NAME, address: LONG_NAME });
  const product = await organisation.addProduct({ name: LONG_NAME, price_cents: 9_999_999 });
  const task = await organisation.addTask({
    ...getTaskOutletFields(outlet),
    steps: ['media', 'order'],
    template_id: null,
    template_version: null,
  });
  return { product, task };
}
