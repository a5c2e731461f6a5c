import { MAX_PLAN_OUTLET_COUNT, type PlanDetails } from '@shelfroute/core/records/plan';

import { type FieldErrors, getOutletsError, getWorkErrors } from '../tasks/forms/workValues';

export type PlanValues = Omit<PlanDetails, 'assignee_id'> & { assignee_id: string | null };

export function getPlanErrors(values: PlanValues): FieldErrors {
  const { assignee_id, outlet_ids, weekdays, time_from, time_to } = values;
  return {
    ...getWorkErrors(values),
    assignee_id: !assignee_id && 'worker',
    outlet_ids: getOutletsError(outlet_ids, MAX_PLAN_OUTLET_COUNT),
    weekdays: weekdays.length === 0 && 'weekdays',
    time_from: !time_from && 'time',
    time_to: time_to ? time_to <= time_from && 'windowOrder' : 'time',
  };
}
