export interface IntegrationRun {
  id: string;
  org_id: string;
  direction: 'import' | 'export';
  started_at: number;
  finished_at: number | null;
  records: number;
  errors: unknown[];
}
