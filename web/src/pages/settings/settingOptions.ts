import type { Locale } from '@shelfroute/core/records/fields';
import { union } from 'es-toolkit';

/** Browsers list only canonical zones and omit UTC, so `currentTimeZone` is added. */
export function listTimeZoneOptions(currentTimeZone: string) {
  return union(Intl.supportedValuesOf('timeZone'), ['UTC', currentTimeZone]).map((timeZone) => ({
    value: timeZone,
    label: timeZone.replaceAll('_', ' '),
  }));
}

export function listCurrencyOptions(currentCurrency: string, locale: Locale) {
  const names = new Intl.DisplayNames(locale, { type: 'currency' });
  return union(Intl.supportedValuesOf('currency'), [currentCurrency]).map((code) => ({
    value: code,
    label: `${code} · ${names.of(code)}`,
  }));
}
