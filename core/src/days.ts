// @date-fns/tz is not used because it needs Intl polyfills with time zone data on Hermes.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** Calendar days, `yyyy-MM-dd`, both inclusive. */
export interface DayRange {
  from: string;
  to: string;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const localFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getLocalParts(instant: number, timeZone: string): Record<string, string> {
  const format =
    localFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  localFormatsByTimeZone.set(timeZone, format);
  return Object.fromEntries(format.formatToParts(instant).map(({ type, value }) => [type, value]));
}

/** Returns the `yyyy-MM-dd` day of `instant` in `timeZone`. */
export function getDay(instant: number, timeZone: string): string {
  const { year, month, day } = getLocalParts(instant, timeZone);
  return `${year}-${month}-${day}`;
}

/** Returns the `HH:mm` time of `instant` in `timeZone`. */
export function getTimeOfDay(instant: number, timeZone: string): string {
  const { hour, minute } = getLocalParts(instant, timeZone);
  return `${hour}:${minute}`;
}

/** Returns the instant at which clocks in `timeZone` show `day` and `timeOfDay` (`HH:mm`). */
export function toInstant(day: string, timeOfDay: string, timeZone: string): number {
  return fromZonedTime(`${day}T${timeOfDay}`, timeZone).getTime();
}

/** Returns the instants that bound `range`: `start` is inclusive and `end` is exclusive. */
export function getInstantRange(range: DayRange, timeZone: string): { start: number; end: number } {
  return {
    start: toInstant(range.from, '00:00', timeZone),
    end: toInstant(addDays(range.to, 1), '00:00', timeZone),
  };
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDays(range: DayRange): number {
  return (Date.parse(range.to) - Date.parse(range.from)) / DAY_MS + 1;
}

export function listDays(range: DayRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
}

/** Returns the range of equal length that ends the day before `range`. */
export function getPreviousRange(range: DayRange): DayRange {
  return { from: addDays(range.from, -countDays(range)), to: addDays(range.from, -1) };
}

/** Returns the `yyyy-MM` month of `day`. */
export function getMonth(day: string): string {
  return day.slice(0, 7);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(day: string): number {
  return new Date(day).getUTCDay() || 7;
}

/** Returns the Monday of the week of `day`. */
export function getWeekStart(day: string): string {
  return addDays(day, 1 - getIsoWeekday(day));
}
