import type { Page } from '@playwright/test';
import { unionBy } from 'es-toolkit';

import { VisitsPage } from '../pages/panel/VisitsPage';
import { firestore } from '../support/backend';
import { test } from './fixtures';
import { ALL_PAGES, DATA_PAGES, NO_MATCH_PAGES, openPath } from './panelPages';
import { addPanelLongContent, addPlan } from './panelRecords';

/** Scrolls at the smallest size, where the page is longest, so that every size shows its end. */
const SCROLLED_TO_END = {
  async enter(page: Page) {
    await page.setViewportSize({ width: 1024, height: 768 });
    await page.getByRole('region').last().scrollIntoViewIfNeeded();
  },
};

test('panel pages with no records', async ({ panel, panelScreens: screens, organisation }) => {
  await firestore.doc(`outlets/${organisation.outlet.id}`).delete();
  await firestore.doc(`users/${organisation.worker.id}`).delete();
  await screens.signIn(organisation.admin);
  await panel.getByText('Set up your team').waitFor();

  for (const { name, path } of DATA_PAGES) {
    await openPath(panel, path);
    await screens.capture(`${name}-empty`);
  }
});

test('panel pages with long content', async ({ panel, panelScreens: screens, organisation }) => {
  const { admin, outlet, plan, task, templateId } = await addPanelLongContent(organisation);
  await screens.signIn(admin);
  await panel.getByText('By worker').waitFor();
  const detailPages = [
    { name: 'task', path: `/tasks?task=${task.id}` },
    { name: 'plan-form', path: `/tasks?view=plans&plan=${plan.id}` },
    { name: 'outlet', path: `/outlets?outlet=${outlet.id}` },
    {
      name: 'outlet-merge',
      path: `/outlets?outlet=${outlet.id}&action=merge&other=${organisation.outlet.id}`,
    },
    { name: 'template-editor', path: `/templates/${templateId}` },
    { name: 'report-answers', path: '/reports?report=answers' },
    { name: 'report-stock', path: '/reports?report=stock' },
    { name: 'report-photos', path: '/reports?report=photos' },
  ];

  for (const { name, path } of unionBy(detailPages, ALL_PAGES, (page) => page.name)) {
    await openPath(panel, path);
    await screens.capture(`${name}-long`);
  }
  await openPath(panel, '/');
  await panel.getByText('By worker').waitFor();
  await screens.captureState('dashboard-workers-long', SCROLLED_TO_END);
  await openPath(panel, '/visits');
  await new VisitsPage(panel).photos.last().waitFor();
  await screens.captureState('visit-lines-long', SCROLLED_TO_END);
});

test('panel pages with no match', async ({ panel, panelScreens: screens, organisation }) => {
  await organisation.addProduct();
  await organisation.addTemplate();
  await addPlan(organisation);
  await organisation.addTask();
  await screens.signIn(organisation.admin);
  await panel.getByRole('heading', { level: 1 }).waitFor();

  for (const { name, path } of NO_MATCH_PAGES) {
    await openPath(panel, path);
    await screens.capture(`${name}-no-match`);
  }
});
