import type { Task } from '@shelfroute/core/records/task';

/** The current visit of a submitted or approved task, as far as the task describes it. */
export interface ReportVisit {
  id: string;
  /** For a task that was returned, the start of its first attempt. */
  startedAt: number;
  outletId: string;
  outletName: string;
  outletAddress: string;
  workerName: string;
  region: string;
}

export interface VisitRecord<Record> {
  visit: ReportVisit;
  record: Record;
}

export function toReportVisits(tasks: readonly Task[]): ReportVisit[] {
  return tasks.flatMap((task) =>
    task.current_visit_id === null
      ? []
      : {
          id: task.current_visit_id,
          startedAt: task.first_started_at ?? task.due_from,
          outletId: task.outlet_id,
          outletName: task.outlet_name,
          outletAddress: task.outlet_address,
          workerName: task.assignee_name,
          region: task.region,
        },
  );
}

export function getVisitLink({ id }: ReportVisit): string {
  return `/visits?queue=all&visit=${id}`;
}
