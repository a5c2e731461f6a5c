import fc from 'fast-check';

import { NETWORK_FAULTS, type NetworkFault } from '../phone/FaultProxy';

export const TASK_COUNT = 3;

/** What the worker enters before Finish. */
export interface VisitEntries {
  answer: string;
  stockQuantity: number;
  orderQuantity: number;
  photoCount: number;
  isPossible: boolean;
}

export type WorkerAction =
  | { type: 'start'; taskIndex: number }
  | { type: 'startAtNewOutlet' }
  | { type: 'finish'; taskIndex: number; entries: VisitEntries };

export type PhoneAction =
  | { type: 'breakRequests'; faults: (NetworkFault | null)[] }
  | { type: 'releaseRequests' }
  | { type: 'setOnline'; isOnline: boolean }
  | { type: 'setStorageMode'; mode: 'normal' | 'refuse' }
  | { type: 'crash'; writeCount: number }
  | { type: 'receiveTasks' };

export type ServerAction =
  | { type: 'runTrigger'; eventIndex: number; isRedelivered: boolean }
  | { type: 'recomputeStatistics' }
  | { type: 'editTask'; taskIndex: number; edit: 'cancel' | 'delete' | 'reassign' }
  | { type: 'runNightlyJob' }
  | { type: 'review'; decision: 'approved' | 'returned' };

export type Action = WorkerAction | PhoneAction | ServerAction;

const taskIndex = fc.nat(TASK_COUNT - 1);
const entries: fc.Arbitrary<VisitEntries> = fc.record({
  answer: fc.string({ unit: 'grapheme', maxLength: 12 }).map((text) => `Note: ${text}`),
  stockQuantity: fc.nat(2),
  orderQuantity: fc.integer({ min: 1, max: 99_999 }),
  photoCount: fc.integer({ min: 1, max: 2 }),
  isPossible: fc.constantFrom(true, true, true, false),
});

function weighAction<Type extends Action['type']>(
  weight: number,
  type: Type,
  fields: {
    [Key in Exclude<keyof Extract<Action, { type: Type }>, 'type'>]: fc.Arbitrary<
      Extract<Action, { type: Type }>[Key]
    >;
  },
) {
  return {
    weight,
    arbitrary: fc.record({ ...fields, type: fc.constant(type) }) as fc.Arbitrary<Action>,
  };
}

const action = fc.oneof(
  weighAction(2, 'start', { taskIndex }),
  weighAction(1, 'startAtNewOutlet', {}),
  weighAction(5, 'finish', { taskIndex, entries }),
  weighAction(6, 'breakRequests', {
    faults: fc.array(fc.constantFrom(...NETWORK_FAULTS, null), { minLength: 1, maxLength: 4 }),
  }),
  weighAction(2, 'releaseRequests', {}),
  weighAction(2, 'setOnline', { isOnline: fc.constantFrom(true, true, false) }),
  weighAction(1, 'setStorageMode', { mode: fc.constantFrom('normal', 'refuse') }),
  weighAction(3, 'crash', { writeCount: fc.nat(45) }),
  weighAction(2, 'receiveTasks', {}),
  weighAction(3, 'runTrigger', { eventIndex: fc.nat(5), isRedelivered: fc.boolean() }),
  weighAction(1, 'recomputeStatistics', {}),
  weighAction(2, 'editTask', { taskIndex, edit: fc.constantFrom('cancel', 'delete', 'reassign') }),
  weighAction(1, 'runNightlyJob', {}),
  weighAction(2, 'review', { decision: fc.constantFrom('returned', 'approved') }),
);

/** One working day: the worker's actions interleaved with faults and with the server's. */
export const schedule = fc.array(action, { minLength: 10, maxLength: 24, size: 'max' });
