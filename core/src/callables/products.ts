import { productSchema } from '../records/product';
import { type CallableContract, emptySchema } from './contract';

/** Creates a product with this client-generated id, or edits or deactivates the existing one. */
export const saveProductContract = {
  name: 'saveProduct',
  request: productSchema.omit({ org_id: true }),
  response: emptySchema,
} satisfies CallableContract;
