import type { TaskDetails } from '@shelfroute/core/callables/tasks';
import { findRegion, type OutletImportRecord } from '@shelfroute/core/records/import';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Template } from '@shelfroute/core/records/template';
import type { User } from '@shelfroute/core/records/user';
import { toSearchText } from '@shelfroute/core/search';
import { InputError, toReadError } from '@shelfroute/importers/errors';
import type { TaskImportRecord } from '@shelfroute/importers/kinds/tasks';
import type { ReadResult } from '@shelfroute/importers/readRecords';

import { isActiveOutlet } from '../directories/useOutlets';

interface TaskDirectories {
  workers: readonly User[];
  outlets: readonly Outlet[];
  templates: readonly Template[];
}

export interface ResolvedTask {
  details: TaskDetails;
  workerName: string;
  outletName: string;
  templateTitle: string | undefined;
}

/** Converts each record. One for which `convert` throws an InputError becomes a row error. */
function convertRecords<Input, Output>(
  { records, errors }: ReadResult<Input>,
  convert: (record: Input) => Output,
): ReadResult<Output> {
  const result: ReadResult<Output> = { records: [], errors: [...errors] };
  for (const { rowNumber, record } of records) {
    try {
      result.records.push({ rowNumber, record: convert(record) });
    } catch (error) {
      result.errors.push(toReadError(error, rowNumber));
    }
  }
  return result;
}

/** `managedRegion` is the only region that the user may import into, or null for any. */
export function resolveOutletRegions(
  file: ReadResult<OutletImportRecord>,
  regions: readonly string[],
  managedRegion: string | null,
): ReadResult<OutletImportRecord> {
  return convertRecords(file, (outlet) => {
    if (!outlet.region) return outlet;
    const region = findRegion(regions, outlet.region);
    if (!region || (managedRegion && region !== managedRegion))
      throw new InputError('unknown_region', { value: outlet.region });
    return { ...outlet, region };
  });
}

/** The code of a merged outlet refers to its survivor. */
function indexActiveOutlets(outlets: readonly Outlet[]): Map<string, Outlet> {
  const activeById = new Map(outlets.filter(isActiveOutlet).map((outlet) => [outlet.id, outlet]));
  return new Map(
    outlets.flatMap(({ id, merged_into, external_code }) => {
      const outlet = activeById.get(merged_into ?? id);
      return outlet && external_code ? [[external_code, outlet]] : [];
    }),
  );
}

function findTemplate(templates: readonly Template[], title: string): Template {
  const [template, other] = templates.filter(
    (candidate) => !candidate.is_archived && toSearchText(candidate.title) === toSearchText(title),
  );
  if (!template) throw new InputError('unknown_template', { value: title });
  if (other) throw new InputError('ambiguous_template', { value: title });
  return template;
}

export function resolveTasks(
  file: ReadResult<TaskImportRecord>,
  { workers, outlets, templates }: TaskDirectories,
): ReadResult<ResolvedTask> {
  const workersByEmail = new Map(workers.map((worker) => [worker.email, worker]));
  const outletsByCode = indexActiveOutlets(outlets);

  return convertRecords(file, (task) => {
    const worker = workersByEmail.get(task.worker_email);
    if (!worker) throw new InputError('unknown_worker', { value: task.worker_email });
    const outlet = outletsByCode.get(task.outlet_code);
    if (!outlet) throw new InputError('unknown_outlet', { value: task.outlet_code });
    const template = task.template ? findTemplate(templates, task.template) : undefined;
    return {
      workerName: worker.full_name,
      outletName: outlet.name,
      templateTitle: template?.title,
      details: {
        assignee_id: worker.id,
        outlet_id: outlet.id,
        template_id: template?.template_id ?? null,
        steps: task.steps,
        instructions: task.instructions ?? '',
        due_from: task.due_from,
        due_to: task.due_to,
      },
    };
  });
}
