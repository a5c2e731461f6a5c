import type { IntegrationRecords } from '../integration/records';

/** The outstanding sign-in code of the user with this id. */
interface SignInCode {
  id: string;
  salt: string;
  code_hash: string;
  failed_attempt_count: number;
  expires_at: number;
}

/** Written when an organisation's catalogue publication starts, to obtain the server's time. */
interface CataloguePublication {
  id: string;
  /** Random for each write, so that each has its own update time. */
  nonce: string;
}

/** The request count of one key in its present window. */
export interface RateLimitWindow {
  id: string;
  request_count: number;
  expires_at: number;
}

/** Lists the statistics of one worker in one region that are out of date. */
export interface StatisticsMarker {
  id: string;
  org_id: string;
  worker_id: string;
  region: string;
  /** The day that contains each of these instants must be recomputed. */
  instants: number[];
  /** Random for each write, because a write that changes no value keeps the update time. */
  nonce: string;
}

/** The last local day on which the nightly job completed for the organisation with this id. */
interface NightlyRun {
  id: string;
  day: string;
  started_at?: number;
}

/** The record type of each Firestore collection that no client can read. */
export interface ServerRecords extends IntegrationRecords {
  signInCodes: SignInCode;
  cataloguePublications: CataloguePublication;
  nightlyRuns: NightlyRun;
  rateLimits: RateLimitWindow;
  statisticsMarkers: StatisticsMarker;
}
