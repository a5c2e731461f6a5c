import type { Task } from '@shelfroute/core/records/task';
import type { Question } from '@shelfroute/core/records/template';
import { saveOutlets } from '@shelfroute/mobile/database/outlets';
import { saveTasks } from '@shelfroute/mobile/database/tasks';
import { saveTemplates } from '@shelfroute/mobile/database/templates';
import type { UserContext } from '@shelfroute/mobile/services/userContext';
import { startVisit } from '@shelfroute/mobile/services/visits/startVisit';
import { getVisitContents } from '@shelfroute/mobile/services/visits/visitContents';
import type { FirebaseClients } from '@shelfroute/mobile/types/dataDependencies';
import type { VisitContents } from '@shelfroute/mobile/types/records';
import { onTestFinished } from 'vitest';

import { buildOrganisation, buildOutlet, buildTask, buildTemplate, buildUser } from '../builders';
import { PhoneHardware } from './PhoneHardware';

/** Local services must work without Firebase, so any use of it fails the test. */
const NO_FIREBASE = {} as FirebaseClients;

export async function readVisit({ database }: UserContext, visitId: string) {
  return (await database.read((sql) => getVisitContents(sql, visitId))) as VisitContents;
}

/** Returns the signed-in worker-1 on a phone that knows outlet-1 and has no network. */
export async function createOfflinePhone() {
  const hardware = new PhoneHardware();
  onTestFinished(() => hardware.dispose());
  const openContext = async () =>
    (await hardware.openContext(NO_FIREBASE, buildUser(), buildOrganisation())).context;
  const context = await openContext();
  await context.database.write([], (sql) => saveOutlets(sql, [buildOutlet()]));

  return {
    hardware,
    context,
    database: context.database,
    /** Ends the process without any cleanup, and returns the context of the next launch. */
    async restart(): Promise<UserContext> {
      await hardware.sqlDriver.crash();
      return openContext();
    },
    /** Stores a task, with a questionnaire step if there are `questions`, and starts its visit. */
    async startTask(overrides: Partial<Task> = {}, questions: Question[] = []): Promise<string> {
      const questionnaire: Partial<Task> = {
        steps: ['questionnaire'],
        template_id: 'template-1',
        template_version: 1,
      };
      const task = buildTask({ ...(questions.length > 0 && questionnaire), ...overrides });
      await context.database.write([], async (sql) => {
        await saveTasks(sql, [task]);
        await saveTemplates(sql, [buildTemplate({ questions })]);
      });
      return startVisit(context, { taskId: task.id });
    },
  };
}
