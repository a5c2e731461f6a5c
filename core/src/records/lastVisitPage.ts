/** With the longest ids, this many entries stay below Firestore's limit of 1 MiB. */
export const LAST_VISIT_PAGE_SIZE = 5000;

/**
 * The last visits of the outlets of one region that changed since the previous nightly job. The
 * stored document also has `updated_at`, a server timestamp for change cursors.
 */
export interface LastVisitPage {
  id: string;
  org_id: string;
  region: string;
  /** A JSON object of `last_visit_at` by outlet id. As a map, each entry would be indexed. */
  last_visits_json: string;
}

export function parseLastVisits(page: LastVisitPage): Record<string, number> {
  return JSON.parse(page.last_visits_json) as Record<string, number>;
}
