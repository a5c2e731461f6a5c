const appConfig = require('../../mobile/app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { favicon: './favicon.png' },
};
