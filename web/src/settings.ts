import { z } from 'zod';

const requiredSchema = z.string('is required').trim().min(1, 'is required');

const settingsSchema = z.object({
  VITE_FIREBASE_API_KEY: requiredSchema,
  VITE_FIREBASE_PROJECT_ID: requiredSchema,
  VITE_MAP_STYLE_URL: z.preprocess(
    (value) => value || null,
    z.url({ protocol: /^https$/, error: 'must be an https:// URL' }).nullable(),
  ),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Validates the build-time variables. `problems` names each missing or invalid one. */
export function parseSettings(environment: Record<string, unknown>) {
  const { data, error } = settingsSchema.safeParse(environment);
  const problems = error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? [];
  return { settings: data, problems };
}
