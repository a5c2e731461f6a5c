import { defaultExclude, defineConfig } from 'vitest/config';

const EMULATOR_TESTS = '**/*.emulator.test.ts';

export default defineConfig({
  test: {
    // Emulator tests mostly wait, so the default of one idle core would only add time.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,client,importers,functions,mobile,web,dev}/**/*.test.ts'],
          exclude: [...defaultExclude, EMULATOR_TESTS],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'rules',
          include: ['firestore/**/*.test.ts'],
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: [EMULATOR_TESTS],
          setupFiles: ['dev/testing/checkIndexesAfterAll.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
