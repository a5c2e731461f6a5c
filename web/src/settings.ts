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

/** Validates the build-time variables. Throws an error that names each missing or invalid one. */
export function parseSettings(environment: Record<string, unknown>) {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid panel settings: ${problems.join('; ')}. See web/.env.example.`);
}
