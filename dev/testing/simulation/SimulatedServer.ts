import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@shelfroute/core/days';
import { AppError, type ErrorCode } from '@shelfroute/core/errors';
import type { DeviceMediaItem } from '@shelfroute/core/records/media';
import type { Task } from '@shelfroute/core/records/task';
import type { DeviceVisit } from '@shelfroute/core/records/visit';
import { processMediaWrite } from '@shelfroute/functions/media/onMediaItemWritten';
import { runOrganisationJob } from '@shelfroute/functions/nightly/runNightlyJob';
import { completeCensusOutlet } from '@shelfroute/functions/outlets/completeCensusOutlet';
import {
  fetchRecords,
  queryOrganisation,
  type RecordName,
  requireRecord,
} from '@shelfroute/functions/shared/collections';
import { recomputeStatistics } from '@shelfroute/functions/statistics/recomputeStatistics';
import { cancelTasks } from '@shelfroute/functions/tasks/cancelTasks';
import { updateTask } from '@shelfroute/functions/tasks/updateTask';
import { writeTasks } from '@shelfroute/functions/tasks/writeTasks';
import { reviewVisit } from '@shelfroute/functions/visits/reviewVisit';
import { processVisitWrite } from '@shelfroute/functions/visits/onVisitWritten';
import { getFirestore } from 'firebase-admin/firestore';

import { buildOutlet, buildQuestion, buildTask, buildTemplate } from '../builders';
import {
  callAs,
  createTestOrganisation,
  saveRecords,
  type TestOrganisation,
} from '../functionHarness';
import { type ServerAction, TASK_COUNT } from './actions';

/** A manager's action can meet a task that has moved on, which the server rightly refuses. */
const EXPECTED_REFUSALS: ErrorCode[] = [
  'task_not_editable',
  'task_not_planned',
  'task_already_approved',
];
const WRITTEN_PATH_PATTERN = /documents\/(visits|mediaItems|outlets)\/([\w-]+)/;

function ignoreExpectedRefusal(error: unknown): void {
  if (!(error instanceof AppError && EXPECTED_REFUSALS.includes(error.code))) throw error;
}

/** The real handlers of one organisation, with trigger events that wait until they are run. */
export class SimulatedServer {
  readonly template;
  private readonly outlet;
  readonly taskIds = Array.from({ length: TASK_COUNT }, () => randomUUID());
  private readonly pendingEvents: (() => Promise<void>)[] = [];

  private constructor(readonly members: TestOrganisation) {
    const { org_id } = members;
    const questions = [buildQuestion({ type: 'text' })];
    this.template = buildTemplate({ org_id, template_id: randomUUID(), questions });
    this.outlet = buildOutlet({ id: randomUUID(), org_id });
  }

  static async create(): Promise<SimulatedServer> {
    const server = new SimulatedServer(await createTestOrganisation());
    const { members, outlet, template } = server;
    await Promise.all([
      saveRecords('outlets', outlet),
      saveRecords('templates', template),
      writeTasks(server.taskIds, (_, id) =>
        buildTask({
          id,
          org_id: members.org_id,
          outlet_id: outlet.id,
          assignee_id: members.worker.id,
          template_id: template.template_id,
          template_version: template.version,
          steps: ['questionnaire', 'media', 'stock', 'order'],
        }),
      ),
    ]);
    return server;
  }

  listRecords<Name extends RecordName>(name: Name) {
    return fetchRecords(queryOrganisation(name, this.members.org_id));
  }

  /** Queues the trigger event of a commit request that Firestore accepted. */
  async recordWrite(requestBody: string): Promise<void> {
    const [, collection, id] = WRITTEN_PATH_PATTERN.exec(requestBody) ?? [];
    if (!requestBody.startsWith('{"writes"') || !id) return;
    const written = (await getFirestore().doc(`${collection}/${id}`).get()).data();
    this.pendingEvents.push(() => {
      if (collection === 'visits') return processVisitWrite(written as DeviceVisit);
      if (collection === 'outlets') return completeCensusOutlet(id);
      return processMediaWrite(written as DeviceMediaItem);
    });
  }

  async perform(action: ServerAction): Promise<void> {
    switch (action.type) {
      case 'runTrigger': {
        const eventIndex = action.eventIndex % this.pendingEvents.length;
        await this.pendingEvents[eventIndex]?.();
        if (!action.isRedelivered) this.pendingEvents.splice(eventIndex, 1);
        return;
      }
      case 'recomputeStatistics':
        return this.recomputeStatistics();
      case 'editTask': {
        const task = await requireRecord('tasks', this.taskIds[action.taskIndex] ?? '');
        return void (await this.editTask(task, action.edit).catch(ignoreExpectedRefusal));
      }
      case 'runNightlyJob':
        return runOrganisationJob(this.members.org_id, Date.now() + 12 * HOUR_MS);
      case 'review':
        return this.reviewFirstVisit(action.decision).catch(ignoreExpectedRefusal);
    }
  }

  /** Runs the remaining events, newest first, and then the statistics. */
  async drainEvents(): Promise<void> {
    await this.runPendingEvents();
    await this.recomputeStatistics();
  }

  private async runPendingEvents(): Promise<void> {
    for (const runEvent of this.pendingEvents.splice(0).reverse()) await runEvent();
  }

  private async recomputeStatistics(): Promise<void> {
    for (const marker of await this.listRecords('statisticsMarkers'))
      await recomputeStatistics(marker);
  }

  private editTask(task: Task, edit: 'cancel' | 'delete' | 'reassign') {
    const { manager, worker, colleague } = this.members;
    if (edit !== 'reassign')
      return callAs(manager, cancelTasks, { task_ids: [task.id], is_deleted: edit === 'delete' });
    const assignee = task.assignee_id === worker.id ? colleague : worker;
    return callAs(manager, updateTask, { ...task, assignee_id: assignee.id });
  }

  private async reviewFirstVisit(decision: 'approved' | 'returned'): Promise<void> {
    await this.runPendingEvents();
    const visits = await this.listRecords('visits');
    const [visit] = visits
      .filter(({ review_status }) => review_status === 'submitted')
      .sort((first, second) => first.started_at - second.started_at);
    if (!visit) return;
    await callAs(this.members.manager, reviewVisit, {
      visit_id: visit.id,
      decision,
      comment: 'Redo',
    });
  }
}
