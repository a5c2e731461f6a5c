import { z } from 'zod';

const requiredSettingSchema = z.string('is not set').trim().min(1, 'is not set');

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSettingSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSettingSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredSettingSchema,
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: z.string().trim().optional(),
});

type Environment = Record<keyof z.input<typeof environmentSchema>, string | undefined>;

/** Throws an error that names every missing variable. */
export function parseSettings(environment: Environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`${problems.join('; ')}. See mobile/.env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    hasGoogleMapsKey: Boolean(data.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY),
  };
}
