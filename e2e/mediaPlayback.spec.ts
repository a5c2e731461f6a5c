import type { Locator } from '@playwright/test';

import { VisitsPage } from './pages/panel/VisitsPage';
import { MediaPage } from './pages/phone/MediaPage';
import { TodayPage } from './pages/phone/TodayPage';
import { VisitPage } from './pages/phone/VisitPage';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

/** Resolves with the number of seconds that `player` has played by the time it ends. */
function playToEnd(player: Locator): Promise<number> {
  return player.evaluate(async (element: HTMLMediaElement) => {
    await element.play();
    await new Promise((resolve) => element.addEventListener('ended', resolve));
    return element.currentTime;
  });
}

test("video and audio recorded on the phone play in the panel's review", async ({
  organisation,
  panel,
  phone,
}) => {
  const today = new TodayPage(phone);
  const visit = new VisitPage(phone);
  const media = new MediaPage(phone);
  const visits = new VisitsPage(panel);
  await organisation.addTask({ steps: ['media'], template_id: null, template_version: null });
  await Promise.all([signIn(phone, organisation.worker), signIn(panel, organisation.manager)]);
  await today.startVisit('Corner Market');
  await visit.openStep('Media');
  await visit.takePhotos(1);
  await media.recordVideo();
  await media.recordAudio();
  await visit.closeStep();
  await visit.finish();
  await expect
    .poll(() => organisation.listRecords('visits'))
    .toMatchObject([{ received_media_count: 3 }]);

  await visits.open();

  await visits.media.getByRole('button', { name: /^Video/ }).click();
  expect(await playToEnd(panel.locator('video'))).toBeGreaterThan(0.5);
  await panel.keyboard.press('Escape');
  await visits.media.getByRole('button', { name: /^Audio/ }).click();
  expect(await playToEnd(panel.locator('audio'))).toBeGreaterThan(0.5);
});
