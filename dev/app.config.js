const production = require('../mobile/app.json');

// The production app, with its images found from this folder.
const { expo } = JSON.parse(JSON.stringify(production).replaceAll('./assets', '../mobile/assets'));

module.exports = {
  ...expo,
  name: 'Atamakin Dev',
  slug: 'atamakin-dev',
  platforms: [...expo.platforms, 'web'],
  ios: { ...expo.ios, bundleIdentifier: 'app.atamakin.dev' },
  android: { ...expo.android, package: 'app.atamakin.dev' },
};
