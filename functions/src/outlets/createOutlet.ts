import { NEW_OUTLET_FIELDS, type Outlet } from '@shelfroute/core/records/outlet';

type RequiredFields = Pick<Outlet, 'id' | 'org_id' | 'name' | 'region' | 'created_by'>;

/** Returns an approved outlet in which every field that `fields` omits has its default. */
export function createOutlet(fields: RequiredFields & Partial<Outlet>): Outlet {
  return {
    type: 'shop',
    address: '',
    lat: null,
    lon: null,
    contact_name: null,
    notes: '',
    owner_id: null,
    status: 'approved',
    facade_media_id: null,
    ...NEW_OUTLET_FIELDS,
    created_at: Date.now(),
    ...fields,
  };
}
