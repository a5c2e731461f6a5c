import { randomUUID } from 'node:crypto';

import { getMediaStoragePath } from '@shelfroute/core/records/media';
import {
  callAs,
  createTestOrganisation,
  saveRecords,
} from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario } from '@shelfroute/dev/testing/visitScenario';
import { beforeEach, describe, expect, test } from 'vitest';

import { requireRecord } from '../shared/collections';
import { deriveId } from '../shared/deriveId';
import { createMediaDownloadUrls, createMediaUploadUrl, deleteMediaFile } from '.';
import { UPLOAD_LIMIT } from './createMediaUploadUrl';

const FILE = { content_type: 'image/jpeg', size_bytes: 5 };

let scenario;
let id;

beforeEach(async () => {
  scenario = await createVisitScenario();
  id = randomUUID();
});

describe('the media trigger', () => {
  test('counts a file and keeps the flag while another is missing', async () => {
    const visit = await scenario.sendVisit({ media_ids: [id, randomUUID()] });

    await scenario.sendMedia({ id });

    expect(await requireRecord('visits', visit.id)).toMatchObject({
      received_media_count: 1,
      review_flags: ['media_pending'],
    });
  });

  test('clears the flag when the last file arrives', async () => {
    const visit = await scenario.sendVisit({ media_ids: [id] });

    await scenario.sendMedia({ id });

    expect(await requireRecord('visits', visit.id)).toMatchObject({
      review_flags: [],
      is_flagged: false,
    });
  });

  test('counts every file when their triggers run at once', async () => {
    const media_ids = Array.from({ length: 10 }, () => randomUUID());
    const visit = await scenario.sendVisit({ media_ids });

    await Promise.all(media_ids.map((mediaId) => scenario.sendMedia({ id: mediaId })));

    expect((await requireRecord('visits', visit.id)).received_media_count).toBe(10);
  });

  test('counts a late file for a visit that reuses it', async () => {
    const first = await scenario.sendVisit({ media_ids: [id] });
    const second = await scenario.sendVisit({ media_ids: [id], previous_visit_id: first.id });

    await scenario.sendMedia({ id, visit_id: first.id });

    expect((await requireRecord('visits', second.id)).received_media_count).toBe(1);
  });

  test('leaves a file that precedes its visit to the visit trigger', async () => {
    await scenario.sendMedia({ id });

    const visit = await scenario.sendVisit({ media_ids: [id] });

    expect(visit.received_media_count).toBe(1);
    expect((await requireRecord('mediaItems', id)).region).toBe('North');
  });

  test("does not count another worker's file", async () => {
    await scenario.sendMedia({ id, owner_id: scenario.colleague.id });

    expect((await scenario.sendVisit({ media_ids: [id] })).received_media_count).toBe(0);
  });

  test('gives a facade photo the region of its outlet', async () => {
    const item = await scenario.sendMedia({ visit_id: null, task_id: null });

    expect(item.region).toBe('North');
  });
});

describe('signed URLs', () => {
  const fetchUrls = async (user) =>
    (await callAs(user, createMediaDownloadUrls, { media_ids: [id] })).urls;

  async function sendPhoto() {
    await scenario.sendVisit({ media_ids: [id] });
    return scenario.sendMedia({ id });
  }

  async function uploadFile(body) {
    const storage_path = getMediaStoragePath({
      org_id: scenario.org_id,
      owner_id: scenario.worker.id,
      id,
    });
    const { url } = await callAs(scenario.worker, createMediaUploadUrl, { storage_path, ...FILE });
    return fetch(url, { method: 'PUT', headers: { 'content-type': FILE.content_type }, body });
  }

  test("let the region's manager download what the worker uploaded", async () => {
    await uploadFile('photo');
    await sendPhoto();

    const response = await fetch((await fetchUrls(scenario.manager))[id]);

    expect(await response.text()).toBe('photo');
  });

  test('refuse a worker who has reached the hourly limit', async () => {
    await saveRecords('rateLimits', {
      id: deriveId(UPLOAD_LIMIT.name, scenario.worker.id),
      request_count: UPLOAD_LIMIT.maxCount,
      expires_at: Date.now() + UPLOAD_LIMIT.windowMs,
    });

    await expect(uploadFile('photo')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('refuse an upload of another size', async () => {
    expect((await uploadFile('a larger photo')).status).toBe(403);
  });

  test.each(['colleague', 'southManager'])('omit a file that %s may not see', async (userName) => {
    await sendPhoto();

    expect(await fetchUrls(scenario[userName])).toEqual({});
  });

  test('omit a file of another organisation', async () => {
    await sendPhoto();

    expect(await fetchUrls((await createTestOrganisation()).admin)).toEqual({});
  });

  test('omit a file that has no region yet for a regional manager', async () => {
    await scenario.sendMedia({ id });

    expect(await fetchUrls(scenario.southManager)).toEqual({});
  });

  test.each([
    ['overwritten', createMediaUploadUrl],
    ['removed', deleteMediaFile],
  ])('do not let a finished upload be %s', async (_action, callable) => {
    const item = await sendPhoto();

    await expect(callAs(scenario.worker, callable, item)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
