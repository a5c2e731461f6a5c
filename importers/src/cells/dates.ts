import { toInstant } from '@shelfroute/core/days';
import { daySchema } from '@shelfroute/core/records/fields';

import { InputError } from '../errors';
import type { Cell } from '../table/types';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateOptions {
  /** The zone of a time that states no offset. */
  timeZone: string;
  /** How to read `01/02/2027`. Without it, such a date is an error. */
  dateOrder?: DateOrder;
}

type DateParts = [year: string, month: string, day: string];

const TIME =
  /(?:^|T|,?\s(?:at\s|в\s)?)(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)?\s?([ap]m)?\s?(Z|UTC|GMT|[+-]\d{2}(?::?\d{2})?)?$/i;
/** `09:00-12:00`. A time with a negative offset differs from it by its seconds or its `T`. */
const TIME_RANGE = /(?:^|\s)\d{1,2}:\d{2}\s?[-–—]\s?\d{1,2}(?::\d{2})?$/;
const WEEKDAY =
  /^(?:mon|tue|wed|thu|fri|sat|sun|пн|пон|вт|ср|чт|чет|пт|пят|сб|суб|вс|вос)\p{L}*[.,]*\s/iu;
const MONTH_PATTERNS = [
  /^(?:jan|янв)/,
  /^(?:feb|фев)/,
  /^(?:mar|мар)/,
  /^(?:apr|апр)/,
  /^(?:may|ма[йя])/,
  /^(?:jun|июн)/,
  /^(?:jul|июл)/,
  /^(?:aug|авг)/,
  /^(?:sep|сен)/,
  /^(?:oct|окт)/,
  /^(?:nov|ноя)/,
  /^(?:dec|дек)/,
];

function findMonth(word: string): string | null {
  const index = MONTH_PATTERNS.findIndex((pattern) => pattern.test(word.toLowerCase()));
  return index < 0 ? null : String(index + 1);
}

function isDayFirst(first: number, second: number, dateOrder: DateOrder | undefined): boolean {
  if (dateOrder) return dateOrder === 'day_first';
  if (first <= 12 && second <= 12 && first !== second) throw new InputError('ambiguous_date');
  return second <= 12;
}

function splitDate(text: string, dateOrder: DateOrder | undefined): DateParts {
  const [first, second, third, ...rest] = text
    .replace(WEEKDAY, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b|\s?(?:г\.?|года)$/gi, '')
    .split(/[\s,./-]+/);
  if (!first || !second || !third || rest.length > 0) throw new InputError('invalid_date');

  if (/^\d{4}$/.test(first)) return [first, findMonth(second) ?? second, third];
  const [leadingMonth, middleMonth] = [findMonth(first), findMonth(second)];
  if (leadingMonth) return [third, leadingMonth, second];
  if (middleMonth) return [third, middleMonth, first];
  // A date with points is day first in every locale that writes one.
  return text.includes('.') || isDayFirst(Number(first), Number(second), dateOrder)
    ? [third, second, first]
    : [third, first, second];
}

function parseDay(text: string, dateOrder: DateOrder | undefined): string {
  const [year, month, day] = splitDate(text, dateOrder);
  const fullYear = year.length === 2 ? `20${year}` : year;
  const isoDay = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isoDay.startsWith('20') || !daySchema.safeParse(isoDay).success)
    throw new InputError('invalid_date');
  return isoDay;
}

function parseTime([, hourText, minute, second = '00', meridiem]: RegExpExecArray): string {
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23) || Number(minute) > 59 || Number(second) > 59)
    throw new InputError('invalid_date');
  const fullHour = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'pm' ? 12 : 0) : hour;
  return `${String(fullHour).padStart(2, '0')}:${minute}:${second}`;
}

/** Whether the cell is a local time with no date and no offset. */
export function isBareTime(cell: Cell): boolean {
  const match = TIME.exec(String(cell));
  return match?.index === 0 && match[5] === undefined;
}

/** `defaults` supplies the part that the cell omits. Without `defaults.day`, a date is required. */
export function parseInstant(
  cell: Cell,
  { timeZone, dateOrder }: DateOptions,
  defaults: { day?: string; time: string },
): number {
  const text = String(cell).replace(/\s+/g, ' ');
  if (TIME_RANGE.test(text)) throw new InputError('time_range');
  const timeMatch = TIME.exec(text);
  const dateText = text.slice(0, timeMatch?.index);
  const day = dateText === '' && defaults.day ? defaults.day : parseDay(dateText, dateOrder);
  const offset = timeMatch?.[5]?.replace(/^[a-z]+$/i, 'UTC');
  const time = timeMatch ? parseTime(timeMatch) : defaults.time;
  const instant = toInstant(day, time, offset ?? timeZone);
  if (Number.isNaN(instant)) throw new InputError('invalid_date');
  return instant;
}
