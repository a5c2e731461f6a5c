import { getTimeOfDay } from './days';
import type { Locale } from './records/fields';

const LANGUAGE_TAGS = { en: 'en-GB', ru: 'ru-RU' } satisfies Record<Locale, string>;
const UNITS = {
  en: { metre: 'm', kilometre: 'km', kilobyte: 'KB', megabyte: 'MB' },
  ru: { metre: 'м', kilometre: 'км', kilobyte: 'КБ', megabyte: 'МБ' },
} satisfies Record<Locale, Record<string, string>>;

const DATE_STYLES = {
  /** `8 Jan` */
  short: { day: 'numeric', month: 'short' },
  /** `8 Jan 2027` */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** `Fri 8 Jan` */
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** `Friday 8 January` */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** `Fri` */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export type Formatters = ReturnType<typeof createFormatters>;

/** Returns the display formats for a user's `locale` and their organisation's `timeZone`. */
export function createFormatters(locale: Locale, timeZone: string) {
  const languageTag = LANGUAGE_TAGS[locale];
  const units = UNITS[locale];
  const number = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 6 });
  const rounded = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const money = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 2 });
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatInZone(instant: number, style: DateStyle, zone: string): string {
    const key = `${style} ${zone}`;
    const format =
      dateFormats.get(key) ??
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: zone });
    dateFormats.set(key, format);
    const text = format.format(instant);
    // The long style is used as a heading, and Russian weekdays are in lower case.
    return style === 'long' ? text.charAt(0).toUpperCase() + text.slice(1) : text;
  }

  const formatDate = (instant: number, style: DateStyle = 'short') =>
    formatInZone(instant, style, timeZone);
  const formatTime = (instant: number) => getTimeOfDay(instant, timeZone);

  return {
    formatDate,
    formatTime,
    /** Formats a `yyyy-MM-dd` day. */
    formatDay: (day: string, style: DateStyle = 'short') =>
      formatInZone(Date.parse(day), style, 'UTC'),
    formatDateTime: (instant: number) => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatNumber: (value: number) => number.format(value),
    formatMoney: (cents: number) => money.format(cents / 100),
    formatDistance: (metres: number) =>
      Math.round(metres) < 1000
        ? `${Math.round(metres)} ${units.metre}`
        : `${rounded.format(metres / 1000)} ${units.kilometre}`,
    formatFileSize: (bytes: number) =>
      bytes < 1000 * 1024
        ? `${Math.ceil(bytes / 1024)} ${units.kilobyte}`
        : `${rounded.format(bytes / 1024 ** 2)} ${units.megabyte}`,
  };
}

/** Formats seconds as `m:ss`. */
export function formatTimer(durationS: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationS));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
