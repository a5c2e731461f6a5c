import type { Coordinates } from './geo';
import type { OutletDetails, OutletType } from './records/outlet';

/** The typed and chosen values of the New outlet form. */
export interface CensusFields {
  name: string;
  type: OutletType | null;
  /** Null until the worker edits it. Until then the address is the coordinates. */
  address: string | null;
  contact_name: string;
  notes: string;
}

export interface CensusForm extends CensusFields {
  position: Coordinates | null;
  facadePhoto: { id: string } | null;
}

export type RequiredCensusField = 'facadePhoto' | 'name' | 'type' | 'address';

export const EMPTY_CENSUS_FORM = {
  name: '',
  type: null,
  address: null,
  contact_name: '',
  notes: '',
  position: null,
  facadePhoto: null,
} satisfies CensusForm;

/** The position does not count, because it is set without any action by the worker. */
export function hasCensusInput(form: CensusForm): boolean {
  const { name, type, address, contact_name, notes, facadePhoto } = form;
  return [name, type, address, contact_name, notes, facadePhoto].some(Boolean);
}

export function getCensusAddress({ address, position }: CensusForm): string {
  return address ?? (position ? `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}` : '');
}

/** Returns the required fields that are empty. The address is required only without a position. */
export function listMissingFields(form: CensusForm): RequiredCensusField[] {
  const missingFields: RequiredCensusField[] = [];
  if (!form.facadePhoto) missingFields.push('facadePhoto');
  if (!form.name.trim()) missingFields.push('name');
  if (!form.type) missingFields.push('type');
  if (!form.position && !form.address?.trim()) missingFields.push('address');
  return missingFields;
}

/** Returns null while a required field is empty. */
export function toOutletDetails(form: CensusForm): OutletDetails | null {
  if (!form.type || listMissingFields(form).length > 0) return null;
  return {
    name: form.name,
    type: form.type,
    address: getCensusAddress(form),
    lat: form.position?.lat ?? null,
    lon: form.position?.lon ?? null,
    contact_name: form.contact_name.trim() || null,
    notes: form.notes,
  };
}
