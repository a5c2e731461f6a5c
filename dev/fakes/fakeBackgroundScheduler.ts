import type { BackgroundScheduler } from '@shelfroute/mobile/types/dataDependencies';

export const fakeBackgroundScheduler: BackgroundScheduler = {
  async register() {},
  async unregister() {},
};
