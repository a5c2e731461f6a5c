import { z } from 'zod';

/** Declares a callable function once, for both its server handler and its clients. */
export interface CallableContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  /** The name under which the function is deployed. */
  name: string;
  request: Request;
  response: Response;
}

export type CallableInput<Contract extends CallableContract> = z.input<Contract['request']>;
export type CallableOutput<Contract extends CallableContract> = z.output<Contract['response']>;

export const emptySchema = z.object({});

/** Where every function is deployed, and so where the phone, the panel and 1C call them. */
export const FUNCTIONS_REGION = 'us-central1';
