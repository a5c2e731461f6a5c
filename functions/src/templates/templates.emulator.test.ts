import { randomUUID } from 'node:crypto';

import { getTemplateVersionId } from '@shelfroute/core/records/template';
import { buildQuestion, buildTask } from '@shelfroute/dev/testing/builders';
import {
  callAs,
  createTestOrganisation,
  saveRecords,
} from '@shelfroute/dev/testing/functionHarness';
import { beforeEach, expect, test } from 'vitest';

import { fetchRecord } from '../shared/collections';
import { archiveTemplate } from './archiveTemplate';
import { publishTemplate } from './publishTemplate';
import { updateTemplateTasks } from './updateTemplateTasks';

const QUESTIONS = [buildQuestion({ id: 'first' }), buildQuestion({ id: 'second' })];

let org;
let template_id;
beforeEach(async () => {
  org = await createTestOrganisation();
  template_id = randomUUID();
  await publishVersion(org.manager, 1, QUESTIONS);
});

function publishVersion(user, version, questions = QUESTIONS.slice(1)) {
  return callAs(user, publishTemplate, { template_id, version, title: 'Shelf audit', questions });
}

function fetchVersion(version) {
  return fetchRecord('templates', getTemplateVersionId(template_id, version));
}

async function publishSecondVersionDuring(status) {
  const task = buildTask({
    id: randomUUID(),
    org_id: org.org_id,
    template_id,
    template_version: 1,
    status,
  });
  await saveRecords('tasks', task);
  await publishVersion(org.manager, 2);
  await updateTemplateTasks(await fetchVersion(2));
  return fetchRecord('tasks', task.id);
}

test('makes the new version the only latest one', async () => {
  await publishVersion(org.manager, 2);

  expect([await fetchVersion(1), await fetchVersion(2)]).toMatchObject([
    { is_latest: false },
    { is_latest: true },
  ]);
});

test('moves a planned task to the new version', async () => {
  expect(await publishSecondVersionDuring('planned')).toMatchObject({ template_version: 2 });
});

test('field case 11: a started task keeps its version, with the removed question', async () => {
  const task = await publishSecondVersionDuring('in_progress');

  expect(await fetchVersion(task.template_version)).toMatchObject({ questions: QUESTIONS });
});

test('accepts a repeated request', async () => {
  await expect(publishVersion(org.manager, 1, QUESTIONS)).resolves.toEqual({});
});

test('refuses other content for an existing version', async () => {
  await expect(publishVersion(org.admin, 1)).rejects.toMatchObject({ code: 'version_conflict' });
});

test('names the invalid field', async () => {
  const request = publishVersion(org.manager, 2, [
    buildQuestion({ type: 'number', min: 2, max: 1 }),
  ]);

  await expect(request).rejects.toMatchObject({ parameters: { field: 'questions.0.max' } });
});

test('archives a template', async () => {
  await callAs(org.manager, archiveTemplate, { template_id, is_archived: true });

  expect(await fetchVersion(1)).toMatchObject({ is_archived: true });
});

test('does not archive a template of another organisation', async () => {
  const { admin } = await createTestOrganisation();

  const request = callAs(admin, archiveTemplate, { template_id, is_archived: true });

  await expect(request).rejects.toMatchObject({ code: 'not_found' });
});
