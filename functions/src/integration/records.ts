import type { Upload } from '@shelfroute/core/callables/integration';
import type {
  ExportFailure,
  ExportFormat,
  IntegrationSettings,
} from '@shelfroute/core/records/integration';
import type { ExportSubject } from '@shelfroute/core/records/integrationRun';

interface OrganisationRecord {
  id: string;
  org_id: string;
}

/** Has the organisation's id. */
interface IntegrationCredentials extends OrganisationRecord {
  exchange_password_hash?: string;
  api_token?: string;
}

/** A queued or running job. It is deleted when it ends. */
export interface IntegrationJob extends OrganisationRecord {
  created_at: number;
  /** The files to import; empty for the hourly exchange. */
  uploads: Upload[];
}

/** Has the organisation's id, and exists while one of its jobs runs. */
interface IntegrationLock {
  id: string;
  expires_at: number;
}

/** Records that are delivered together. Its id is the idempotency key. */
export interface ExportBatch extends OrganisationRecord {
  subject: ExportSubject;
  record_ids: string[];
  /** Fixed at creation, so that a repeated attempt replaces its own file. */
  file_format: ExportFormat;
  created_at: number;
  /** Delivery is unconfirmed. An organisation has at most one open batch per subject. */
  is_open: boolean;
  has_failed: boolean;
}

/** The version of a file in the import prefix that was last imported. */
interface ImportedFile extends OrganisationRecord {
  etag: string;
}

/** One sign-in of 1C. Its id is the hash of the cookie value. */
export interface ExchangeSession extends OrganisationRecord {
  /** A new password ends the session. */
  password_hash: string;
  /** The batch that this session's last `query` returned. */
  batch_id: string | null;
  queried_at: number | null;
  expires_at: number;
}

/** A file that 1C sends in parts. Its id derives from the session and the file name. */
interface ExchangeFile extends OrganisationRecord {
  upload_id: string;
  part_count: number;
  size_bytes: number;
  /** When its import was queued. */
  submitted_at: number | null;
  expires_at: number;
}

export interface IntegrationRecords {
  integrationSettings: IntegrationSettings;
  integrationCredentials: IntegrationCredentials;
  integrationJobs: IntegrationJob;
  integrationLocks: IntegrationLock;
  exportBatches: ExportBatch;
  exportFailures: ExportFailure;
  importedFiles: ImportedFile;
  exchangeSessions: ExchangeSession;
  exchangeFiles: ExchangeFile;
}
