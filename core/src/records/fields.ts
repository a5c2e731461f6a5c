import { z } from 'zod';

/** The region of an outlet or worker that has none. */
export const UNASSIGNED_REGION = 'unassigned';
export const MAX_QUANTITY = 99_999;
/** The largest numeric(12,2) value, in hundredths. */
export const MAX_AMOUNT_CENTS = 999_999_999_999;
export const MAX_NAME_LENGTH = 300;
export const MAX_TEXT_LENGTH = 2000;

/** A document id, other than the `__name__` form that Firestore reserves. Safe in a storage path. */
export const idSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,128}$/);
/** Milliseconds since the Unix epoch. Every stored instant has this form. */
export const instantSchema = z.int();
/** A calendar day, `yyyy-MM-dd`, in the organisation's time zone. */
export const daySchema = z.iso.date();
/** A time of day, `HH:mm`, in the organisation's time zone. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const optionalNameSchema = z.string().trim().max(MAX_NAME_LENGTH);
export const textSchema = z.string().max(MAX_TEXT_LENGTH);
export const regionSchema = z.string().trim().min(1).max(60);
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const quantitySchema = z.int().min(0).max(MAX_QUANTITY);
export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

export const LOCALES = ['en', 'ru'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;
