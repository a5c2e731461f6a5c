import { sharedResources } from '@shelfroute/core/locales/index';

import census from './en/census.json';
import common from './en/common.json';
import media from './en/media.json';
import outlets from './en/outlets.json';
import profile from './en/profile.json';
import review from './en/review.json';
import scanner from './en/scanner.json';
import signIn from './en/signIn.json';
import sync from './en/sync.json';
import task from './en/task.json';
import today from './en/today.json';
import visit from './en/visit.json';

export const en = {
  ...sharedResources.en,
  common,
  signIn,
  today,
  task,
  visit,
  sync,
  media,
  scanner,
  profile,
  outlets,
  census,
  review,
};
