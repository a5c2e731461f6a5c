import { once } from 'es-toolkit';
import { z } from 'zod';

export const SECRET_NAMES = ['SMTP_URL', 'STORAGE_SECRET_ACCESS_KEY'];

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

function usesTlsOrLoopback(address: string): boolean {
  const { protocol, hostname, searchParams } = new URL(address);
  const requiresStartTls = protocol === 'smtp:' && searchParams.get('requireTLS') === 'true';
  const usesTls = protocol === 'https:' || protocol === 'smtps:' || requiresStartTls;
  return usesTls || LOOPBACK_HOSTNAME.test(hostname);
}

const requiredSchema = z.string('is required').min(1, 'is required');

function createAddressSchema(scheme: 'http' | 'smtp') {
  return requiredSchema
    .pipe(z.url({ protocol: new RegExp(`^${scheme}s?$`), error: `must be an ${scheme}s:// URL` }))
    .pipe(z.string().refine(usesTlsOrLoopback, 'must use TLS unless its host is loopback'));
}

const settingsSchema = z.object({
  SMTP_URL: createAddressSchema('smtp'),
  MAIL_FROM: requiredSchema,
  PANEL_URL: createAddressSchema('http'),
  STORAGE_ENDPOINT: createAddressSchema('http'),
  STORAGE_BUCKET: requiredSchema,
  STORAGE_REGION: requiredSchema,
  STORAGE_ACCESS_KEY_ID: requiredSchema,
  STORAGE_SECRET_ACCESS_KEY: requiredSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each invalid setting. It omits the values, which may be secret. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}

export const getSettings = once(() => parseSettings(process.env));
