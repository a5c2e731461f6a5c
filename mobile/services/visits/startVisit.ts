import { AppError } from '@shelfroute/core/errors';
import type { Task, TaskStatus } from '@shelfroute/core/records/task';
import type { Template } from '@shelfroute/core/records/template';
import { v4 as createUuid } from 'uuid';

import { saveTasks } from '../../database/tasks';
import { getTemplate } from '../../database/templates';
import { getVisit, insertVisit, listOpenVisits } from '../../database/visits';
import type { LocalTask, LocalVisit } from '../../types/records';
import type { SqlExecutor } from '../../types/sql';
import { acquirePosition, type VisitPosition } from '../position';
import { getTask } from '../tasks';
import type { UserContext } from '../userContext';
import { buildUnplannedTask, type UnplannedVisitRequest } from './unplannedTask';
import { loadContents, queueVisit } from './visitContents';

export type StartVisitRequest = { taskId: string } | UnplannedVisitRequest;

/** `in_progress` with no open visit means that it was started on another phone. */
const STARTABLE_STATUSES: TaskStatus[] = ['planned', 'in_progress', 'returned', 'missed'];

async function findOpenVisit(sql: SqlExecutor, request: StartVisitRequest) {
  return (await listOpenVisits(sql)).find((visit) =>
    'taskId' in request ? visit.task_id === request.taskId : visit.outlet_id === request.outletId,
  );
}

async function findReturnedVisitId(sql: SqlExecutor, task: LocalTask): Promise<string | null> {
  if (task.status === 'returned') return task.current_visit_id;
  // A returned task is in progress if it was reopened on another phone or before a reinstall.
  if (task.status !== 'in_progress' || !task.visit_id) return null;
  const latestVisit = await getVisit(sql, task.visit_id);
  return latestVisit?.review?.status === 'returned' ? latestVisit.id : null;
}

async function prepareTask(sql: SqlExecutor, visitId: string, request: StartVisitRequest) {
  if ('outletId' in request) {
    const task = await buildUnplannedTask(sql, visitId, request);
    await saveTasks(sql, [task]);
    return { task, previousVisitId: null };
  }
  const task = await getTask(sql, request.taskId);
  if (!task || !STARTABLE_STATUSES.includes(task.status))
    throw new AppError('task_not_startable', `task ${request.taskId} has status ${task?.status}`);
  return { task, previousVisitId: await findReturnedVisitId(sql, task) };
}

/** Returns the entries of a returned visit that still apply under `template`. */
async function getPrefill(sql: SqlExecutor, previousVisitId: string, template: Template | null) {
  const previousVisit = await getVisit(sql, previousVisitId);
  if (previousVisit?.outcome !== 'completed') return {};
  const { media } = await loadContents(sql, previousVisit);
  const { answers, stock_lines, order_lines } = previousVisit;
  const hasSameQuestions =
    previousVisit.template_id === template?.template_id &&
    previousVisit.template_version === template.version;
  return {
    answers: hasSameQuestions ? answers : {},
    media_ids: media.filter((item) => hasSameQuestions || !item.question_id).map(({ id }) => id),
    stock_lines,
    order_lines,
  };
}

function buildVisit(
  context: UserContext,
  visitId: string,
  task: Task,
  { fix, flags }: VisitPosition,
): LocalVisit {
  return {
    id: visitId,
    org_id: context.orgId,
    owner_id: context.userId,
    device_id: context.deviceId,
    task_id: task.id,
    outlet_id: task.outlet_id,
    outlet_name: task.outlet_name,
    outlet_lat: task.outlet_lat,
    outlet_lon: task.outlet_lon,
    previous_visit_id: null,
    revision: 1,
    steps: task.steps,
    template_id: task.template_id,
    template_version: task.template_version,
    started_at: Date.now(),
    start_lat: fix?.lat ?? null,
    start_lon: fix?.lon ?? null,
    start_accuracy_m: fix?.accuracyM ?? null,
    finished_at: null,
    end_lat: null,
    end_lon: null,
    answers: {},
    media_ids: [],
    stock_lines: [],
    order_lines: [],
    outcome: 'completed',
    not_possible_reason: null,
    not_possible_comment: '',
    device_flags: flags,
    review: null,
  };
}

/** Starts and queues a visit, and returns its id; or the id of the one that is already open. */
export async function startVisit(context: UserContext, request: StartVisitRequest) {
  const { database, location } = context;
  const resumedVisit = await database.read((sql) => findOpenVisit(sql, request));
  if (resumedVisit) return resumedVisit.id;
  const position = await acquirePosition(location);

  return database.write(['visits', 'tasks', 'queue'], async (sql) => {
    // A second tap can have started the visit while this one waited for the fix.
    const openVisit = await findOpenVisit(sql, request);
    if (openVisit) return openVisit.id;
    const visitId = createUuid();
    const { task, previousVisitId } = await prepareTask(sql, visitId, request);
    const template = await getTemplate(sql, task);
    if (task.steps.includes('questionnaire') && !template)
      throw new AppError('template_missing', `template ${task.template_id} is not on this phone`);
    const visit: LocalVisit = {
      ...buildVisit(context, visitId, task, position),
      ...(previousVisitId && (await getPrefill(sql, previousVisitId, template))),
      previous_visit_id: previousVisitId,
    };
    await insertVisit(sql, visit);
    await queueVisit(sql, visit);
    return visitId;
  });
}
