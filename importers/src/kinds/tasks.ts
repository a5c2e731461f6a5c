import { getDay, toInstant } from '@shelfroute/core/days';
import { emailSchema, nameSchema, textSchema } from '@shelfroute/core/records/fields';
import { stepsSchema, TASK_STEPS, type TaskStep } from '@shelfroute/core/records/task';
import { z } from 'zod';

import { type DateOptions, isBareTime, parseInstant } from '../cells/dates';
import { createLookup, parseCode, parseLine } from '../cells/text';
import { InputError } from '../errors';
import type { Cell } from '../table/types';
import type { RowReader } from './rowReader';
import type { RecordFormat } from './types';

const headersByField = {
  worker_email: {
    headers: [
      'assignee email',
      'employee email',
      'email сотрудника',
      'почта сотрудника',
      'email исполнителя',
    ],
    fallbackHeaders: [
      'email',
      'worker',
      'assignee',
      'почта',
      'эл почта',
      'электронная почта',
      'сотрудник',
      'исполнитель',
    ],
  },
  outlet_code: {
    headers: [
      'store code',
      'shop code',
      'код точки',
      'код тт',
      'код торговой точки',
      'код магазина',
    ],
    fallbackHeaders: ['outlet', 'store', 'code', 'outlet id', 'точка', 'торговая точка', 'код'],
  },
  template: { headers: ['template name', 'questionnaire', 'шаблон', 'анкета', 'шаблон анкеты'] },
  steps: { headers: ['шаги', 'этапы'] },
  date: {
    headers: ['visit date', 'дата визита', 'дата начала'],
    fallbackHeaders: ['start date', 'дата'],
  },
  due_from: {
    headers: ['from', 'start', 'с', 'начало', 'срок с'],
    fallbackHeaders: ['start time', 'time', 'время начала', 'время с', 'время', 'время визита'],
  },
  due_to: {
    headers: ['to', 'end', 'по', 'до', 'конец', 'окончание', 'срок до', 'срок по'],
    fallbackHeaders: [
      'end date',
      'end time',
      'deadline',
      'due',
      'срок',
      'дата окончания',
      'время окончания',
      'время до',
    ],
  },
  instructions: {
    headers: ['инструкции', 'инструкция', 'указания'],
    fallbackHeaders: ['notes', 'comment', 'комментарий'],
  },
};

export type TaskField = keyof typeof headersByField;

/** A task as a file states it. The panel resolves the worker, outlet and template to ids. */
const taskImportRecordSchema = z.object({
  worker_email: emailSchema,
  outlet_code: nameSchema,
  /** The template's title. */
  template: nameSchema.optional(),
  steps: stepsSchema,
  due_from: z.int(),
  due_to: z.int(),
  instructions: textSchema.optional(),
});
export type TaskImportRecord = z.infer<typeof taskImportRecordSchema>;

const START_OF_DAY = '00:00';
const END_OF_DAY = '23:59';

const findStep = createLookup<TaskStep>({
  questionnaire: ['survey', 'form', 'анкета', 'опрос'],
  media: ['photo', 'photos', 'медиа', 'фото', 'фотоотчет'],
  stock: ['stock check', 'остатки', 'проверка остатков'],
  order: ['orders', 'заказ', 'заказы'],
});

function parseSteps(cell: Cell): TaskStep[] {
  const steps = String(cell)
    .split(/[,;|+/\n]/)
    .flatMap((part) => (findStep(part) ? [part] : (part.match(/\S+/g) ?? [])))
    .map(findStep);
  if (steps.length === 0 || steps.includes(undefined)) throw new InputError('invalid_steps');
  return TASK_STEPS.filter((step) => steps.includes(step));
}

function parseEmail(cell: Cell): string {
  const result = emailSchema.safeParse(cell);
  if (!result.success) throw new InputError('invalid_email');
  return result.data;
}

function readSteps(row: RowReader<TaskField>, template: string | undefined): TaskStep[] {
  if (template) {
    // A template always brings its questionnaire step.
    const steps = row.read('steps', parseSteps) ?? [];
    return TASK_STEPS.filter((step) => step === 'questionnaire' || steps.includes(step));
  }
  const steps = row.readRequired('steps', parseSteps);
  if (steps.includes('questionnaire')) throw new InputError('missing_template');
  return steps;
}

function readStart(row: RowReader<TaskField>, options: DateOptions): number {
  const parseStart = (cell: Cell, day?: string) =>
    parseInstant(cell, options, { day, time: START_OF_DAY });
  if (!row.hasColumn('date')) return row.readRequired('due_from', parseStart);

  const startCell = row.read('due_from', String);
  if (startCell === undefined) return row.readRequired('date', parseStart);
  const day = isBareTime(startCell)
    ? getDay(row.readRequired('date', parseStart), options.timeZone)
    : undefined;
  return row.readRequired('due_from', (cell) => parseStart(cell, day));
}

function readWindow(row: RowReader<TaskField>, options: DateOptions) {
  const dueFrom = readStart(row, options);
  const day = getDay(dueFrom, options.timeZone);
  const parseEnd = (cell: Cell) => {
    const instant = parseInstant(cell, options, { day, time: END_OF_DAY });
    if (instant <= dueFrom) throw new InputError('end_before_start');
    return instant;
  };
  const endOfDay = toInstant(day, END_OF_DAY, options.timeZone);
  const dueTo =
    dueFrom < endOfDay
      ? (row.read('due_to', parseEnd) ?? endOfDay)
      : row.readRequired('due_to', parseEnd);
  return { due_from: dueFrom, due_to: dueTo };
}

export const taskFormat: RecordFormat<TaskField, TaskImportRecord> = {
  headersByField,
  requiredFieldGroups: [
    ['worker_email'],
    ['outlet_code'],
    ['due_from', 'date'],
    ['steps', 'template'],
  ],
  getKey: (record) => JSON.stringify(record),
  createRowParser: (context) => (row) => {
    const template = row.read('template', parseLine);
    return row.validate(taskImportRecordSchema, {
      worker_email: row.readRequired('worker_email', parseEmail),
      outlet_code: row.readRequired('outlet_code', parseCode),
      template,
      steps: readSteps(row, template),
      ...readWindow(row, context),
      instructions: row.read('instructions', String),
    });
  },
};
