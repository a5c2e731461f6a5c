import type { Upload } from '@shelfroute/core/callables/integration';
import { MINUTE_MS } from '@shelfroute/core/days';
import type { IntegrationSettings } from '@shelfroute/core/records/integration';
import { EXPORT_SUBJECTS, IMPORT_SUBJECTS } from '@shelfroute/core/records/integrationRun';

import { fetchRecord, getReference } from '../../shared/collections';
import { exportRecords } from '../export/exportRecords';
import { deliverFile, importChangedFiles } from '../files/fileTransport';
import { importFile } from '../import/importFile';
import { importRecords } from '../import/importRecords';
import { applyPriceType } from '../import/priceLists';
import { deleteParts, getUploadRunId, listParts } from '../import/uploads';
import type { AddressPolicy } from '../jsonApi/addressPolicy';
import { fetchAllPages, postBatch } from '../jsonApi/apiTransport';
import { createApiClient } from '../jsonApi/createApiClient';
import { recordRun } from '../recordRun';
import type { IntegrationJob } from '../records';
import { changeIntegrationSettings } from '../settings';
import { deleteExpiredRecords } from './deleteExpiredRecords';
import { runExclusively } from './runExclusively';

/** No batch, file or page is started after these instants, so the job ends within its timeout. */
interface Deadlines {
  export: number;
  import: number;
}

const EXPORT_DURATION_MS = 4 * MINUTE_MS;
const IMPORT_DURATION_MS = 7 * MINUTE_MS;

async function exchangeWithApi(
  settings: IntegrationSettings,
  policy: AddressPolicy,
  deadlines: Deadlines,
) {
  const { org_id } = settings;
  const client = await createApiClient(settings, policy);
  for (const subject of EXPORT_SUBJECTS)
    await exportRecords(org_id, subject, (content) => postBatch(client, content), deadlines.export);
  for (const subject of IMPORT_SUBJECTS) {
    await recordRun({ org_id, direction: 'import', subject }, async () => {
      const records = await fetchAllPages(client, subject, deadlines.import);
      return importRecords(
        org_id,
        subject,
        records.map((record) => ({ rowNumber: null, record })),
      );
    });
  }
}

/** 1C collects orders itself. It takes no visits and sends no outlets, so those use files. */
async function exchangeFiles({ org_id, transport }: IntegrationSettings, deadlines: Deadlines) {
  if (transport === 'files') await exportRecords(org_id, 'orders', deliverFile, deadlines.export);
  await exportRecords(org_id, 'visits', deliverFile, deadlines.export);
  await importChangedFiles(org_id, deadlines.import);
}

async function runExchange(orgId: string, policy: AddressPolicy): Promise<void> {
  const now = Date.now();
  const deadlines = { export: now + EXPORT_DURATION_MS, import: now + IMPORT_DURATION_MS };
  await runExclusively(orgId, async () => {
    const settings = await changeIntegrationSettings(orgId, () => ({ last_job_at: now }));
    await applyPriceType(settings);
    if (settings.transport === 'json_api') await exchangeWithApi(settings, policy, deadlines);
    else if (settings.transport !== 'none') await exchangeFiles(settings, deadlines);
  });
  await deleteExpiredRecords(orgId);
}

async function importUpload(orgId: string, { id, subject, file_name }: Upload): Promise<void> {
  const runId = getUploadRunId(orgId, id);
  // A trigger can be delivered twice.
  if (await fetchRecord('integrationRuns', runId)) return;
  const fields = { id: runId, org_id: orgId, direction: 'import', subject, file_name } as const;
  await recordRun(fields, async () => {
    const parts = await listParts(orgId, id);
    const result = await runExclusively(orgId, () => importFile(orgId, subject, parts));
    await deleteParts(parts);
    return result;
  });
}

export async function runJob({ id, org_id, uploads }: IntegrationJob, policy: AddressPolicy) {
  try {
    for (const upload of uploads) await importUpload(org_id, upload);
    if (uploads.length === 0) await runExchange(org_id, policy);
  } finally {
    await getReference('integrationJobs', id).delete();
  }
}
