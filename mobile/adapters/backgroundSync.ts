import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { getSessionManager } from '../services/session/SessionManager';
import type { BackgroundScheduler, DataDependencies } from '../types/dataDependencies';

const TASK_NAME = 'send-sync-queue';
/** The shortest interval that Android allows. Either system may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};

/** Must run at module scope, because the system starts the task without mounting any component. */
export function defineBackgroundSync(dependencies: DataDependencies): void {
  defineTask(TASK_NAME, () =>
    getSessionManager(dependencies)
      .sendInBackground()
      .then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
  );
}
