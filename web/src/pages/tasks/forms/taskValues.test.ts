import { expect, test } from 'vitest';

import { getDefaultDay, getTaskErrors, type TaskValues, toTaskDetails } from './taskValues';

const TIME_ZONE = 'Europe/Berlin';
const NOW = Date.parse('2027-03-26T08:00:00Z');

function buildValues(overrides: Partial<TaskValues> = {}): TaskValues {
  return {
    assignee_id: 'worker-1',
    outlet_ids: ['outlet-1'],
    day_from: '2027-03-28',
    time_from: '14:00',
    day_to: '2027-03-28',
    time_to: '16:00',
    steps: ['media'],
    template_id: null,
    instructions: '',
    ...overrides,
  };
}

test("field case 13: 14:00 is entered in the organisation's zone on the day that summer time starts", () => {
  const [task] = toTaskDetails(buildValues(), TIME_ZONE);

  expect(task?.due_from).toBe(Date.parse('2027-03-28T12:00:00Z'));
});

test('drops the template when the questionnaire step is off', () => {
  const [task] = toTaskDetails(buildValues({ template_id: 'template-1' }), TIME_ZONE);

  expect(task?.template_id).toBeNull();
});

test.each<[Partial<TaskValues>, Record<string, string>]>([
  [{ assignee_id: null }, { assignee_id: 'worker' }],
  [{ outlet_ids: [] }, { outlet_ids: 'outlet' }],
  [{ steps: [] }, { steps: 'steps' }],
  [{ steps: ['questionnaire'] }, { template_id: 'template' }],
  [{ time_to: '' }, { time_to: 'time' }],
  [{ time_to: '14:00' }, { day_to: 'windowOrder' }],
  [{ day_from: '2027-03-25', day_to: '2027-03-25' }, { day_to: 'windowEnded' }],
])('reports %j as %j', (overrides, expected) => {
  expect(getTaskErrors(buildValues(overrides), TIME_ZONE, NOW)).toMatchObject(expected);
});

test('refuses more than 5,000 outlets', () => {
  const values = buildValues({ outlet_ids: Array.from({ length: 5001 }, String) });

  expect(getTaskErrors(values, TIME_ZONE, NOW).outlet_ids).toBe('tooManyOutlets');
});

test('proposes tomorrow once the default window has ended', () => {
  expect(getDefaultDay(Date.parse('2027-03-26T17:30:00Z'), TIME_ZONE)).toBe('2027-03-27');
});
