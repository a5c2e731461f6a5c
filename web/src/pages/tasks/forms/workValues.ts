import type { TaskDetails } from '@shelfroute/core/callables/tasks';

/** What the worker does at the outlet. A task and a recurring plan both have these fields. */
export type WorkValues = Pick<TaskDetails, 'steps' | 'template_id' | 'instructions'>;

export const INITIAL_WORK_VALUES: WorkValues = {
  steps: ['media'],
  template_id: null,
  instructions: '',
};

/** Error keys of the `tasks:error` messages, by field. */
export type FieldErrors = Record<
  string,
  | 'worker'
  | 'outlet'
  | 'tooManyOutlets'
  | 'steps'
  | 'template'
  | 'time'
  | 'windowOrder'
  | 'windowEnded'
  | 'weekdays'
  | 'sameWorker'
  | 'dayOrder'
  | false
>;

export function getWorkErrors({ steps, template_id }: WorkValues): FieldErrors {
  return {
    steps: steps.length === 0 && 'steps',
    template_id: steps.includes('questionnaire') && !template_id && 'template',
  };
}

export function getOutletsError(
  outletIds: readonly string[],
  maxCount: number,
): FieldErrors[string] {
  if (outletIds.length === 0) return 'outlet';
  return outletIds.length > maxCount && 'tooManyOutlets';
}

/** Drops a template that was chosen before the questionnaire step was switched off. */
export function toWorkDetails({ steps, template_id, instructions }: WorkValues): WorkValues {
  return {
    steps,
    template_id: steps.includes('questionnaire') ? template_id : null,
    instructions: instructions.trim(),
  };
}
