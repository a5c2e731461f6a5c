import type { CallableInput } from '@shelfroute/core/callables/contract';
import type { saveOutletContract } from '@shelfroute/core/callables/outlets';
import { parseNumberAnswer } from '@shelfroute/core/questionnaire';
import type { Outlet } from '@shelfroute/core/records/outlet';

export type OutletFormValues = ReturnType<typeof toOutletFormValues>;

export function toOutletFormValues(outlet: Outlet | undefined, defaultRegion: string) {
  return {
    id: outlet?.id ?? crypto.randomUUID(),
    name: outlet?.name ?? '',
    type: outlet?.type ?? 'shop',
    region: outlet?.region ?? defaultRegion,
    address: outlet?.address ?? '',
    lat: String(outlet?.lat ?? ''),
    lon: String(outlet?.lon ?? ''),
    contact_name: outlet?.contact_name ?? '',
    external_code: outlet?.external_code ?? '',
    legal_name: outlet?.legal_name ?? '',
    tax_number: outlet?.tax_number ?? '',
    tax_registration_code: outlet?.tax_registration_code ?? '',
    notes: outlet?.notes ?? '',
  };
}

/** A position is both coordinates or neither. A missing or unreadable one becomes NaN, which fails validation. */
export function toSaveOutletRequest(
  values: OutletFormValues,
): CallableInput<typeof saveOutletContract> {
  const hasPosition = values.lat.trim() !== '' || values.lon.trim() !== '';
  const parseCoordinate = (text: string) => (hasPosition ? (parseNumberAnswer(text) ?? NaN) : null);
  return {
    ...values,
    lat: parseCoordinate(values.lat),
    lon: parseCoordinate(values.lon),
    contact_name: values.contact_name.trim() || null,
    external_code: values.external_code.trim() || null,
    legal_name: values.legal_name.trim() || null,
    tax_number: values.tax_number.trim() || null,
    tax_registration_code: values.tax_registration_code.trim() || null,
  };
}
