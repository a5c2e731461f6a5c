import { z } from 'zod';

import { quantitySchema, regionSchema } from './fields';
import { MAX_LINE_COUNT, productReferenceSchema, visitAttachmentSchema } from './order';

export const stockLineSchema = productReferenceSchema.extend({ quantity: quantitySchema });
export type StockLine = z.infer<typeof stockLineSchema>;

/** The document that the owner's phone writes. */
const deviceStockCountSchema = visitAttachmentSchema.extend({
  lines: z.array(stockLineSchema).min(1).max(MAX_LINE_COUNT),
});
export type DeviceStockCount = z.infer<typeof deviceStockCountSchema>;

/** A stock count after the trigger has processed its visit. */
export const stockCountSchema = deviceStockCountSchema.extend({ region: regionSchema });
export type StockCount = z.infer<typeof stockCountSchema>;

export function countOutOfStock(lines: readonly Pick<StockLine, 'quantity'>[]): number {
  return lines.filter((line) => line.quantity === 0).length;
}
