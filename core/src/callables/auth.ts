import { z } from 'zod';

import { emailSchema } from '../records/fields';
import type { CallableContract } from './contract';

export const SIGN_IN_CODE_LENGTH = 6;

export const requestCodeContract = {
  name: 'requestCode',
  request: z.object({ email: emailSchema }),
  response: z.object({ resend_delay_s: z.int() }),
} satisfies CallableContract;

export const verifyCodeContract = {
  name: 'verifyCode',
  request: z.object({
    email: emailSchema,
    code: z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
  }),
  response: z.object({ token: z.string() }),
} satisfies CallableContract;
