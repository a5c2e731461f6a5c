import { sharedResources } from '@shelfroute/core/locales/index';

import census from './ru/census.json';
import common from './ru/common.json';
import media from './ru/media.json';
import outlets from './ru/outlets.json';
import profile from './ru/profile.json';
import review from './ru/review.json';
import scanner from './ru/scanner.json';
import signIn from './ru/signIn.json';
import sync from './ru/sync.json';
import task from './ru/task.json';
import today from './ru/today.json';
import visit from './ru/visit.json';

export const ru = {
  ...sharedResources.ru,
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
