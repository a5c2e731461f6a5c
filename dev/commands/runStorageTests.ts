import { runCommand } from '../stack/lifecycle';
import { runProgram } from '../stack/processes';

const VARIABLE_NAMES = [
  'STORAGE_ENDPOINT',
  'STORAGE_BUCKET',
  'STORAGE_REGION',
  'STORAGE_ACCESS_KEY_ID',
  'STORAGE_SECRET_ACCESS_KEY',
];

runCommand(async () => {
  const missingNames = VARIABLE_NAMES.filter((name) => !process.env[name]);
  if (missingNames.length > 0)
    throw new Error(`Set ${missingNames.join(', ')} to name an existing S3-compatible bucket.`);
  await runProgram('vitest', ['run', 'functions/src/shared/objectStorage.emulator.test.ts']);
});
