import type { ScheduleFunction } from 'firebase-functions/v2/scheduler';

import { getPorts } from '../ports';
import { getBackendVariables, getPortOffset } from '../stack/environment';
import { runCommand } from '../stack/lifecycle';
import { isPortFree } from '../stack/preflight';

// The emulator never fires a schedule. The functions are imported after their variables are set.

async function runNightlyJob(): Promise<void> {
  await import('@shelfroute/functions/initialise');
  const nightly = await import('@shelfroute/functions/nightly/runNightlyJob');
  await nightly.forEachOrganisation(({ id }) => nightly.runOrganisationJob(id));
}

/** Runs every function named `on…Schedule`. All of them fire hourly in production. */
async function runHourlyJobs(): Promise<void> {
  const functions = await import('../functions/index');
  for (const [name, definition] of Object.entries(functions)) {
    if (!name.endsWith('Schedule')) continue;
    console.log(`Running ${name}`);
    await (definition as ScheduleFunction).run({ scheduleTime: new Date().toISOString() });
  }
}

runCommand(async () => {
  const jobName = process.argv[2];
  if (jobName !== 'nightly' && jobName !== 'hourly') {
    throw new RangeError('Usage: npm run dev:job -- nightly|hourly');
  }
  const portOffset = getPortOffset();
  if (await isPortFree(getPorts(portOffset).firestore)) {
    throw new Error('The backend is not running: start "npm run dev" first.');
  }
  Object.assign(process.env, getBackendVariables(portOffset));
  await (jobName === 'nightly' ? runNightlyJob() : runHourlyJobs());
  console.log(`The ${jobName} job has finished.`);
});
