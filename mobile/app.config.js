const withStorageSize = require('./plugins/with-storage-size');

/** A build without one of these addresses could not work, so it stops here. */
function httpsAddress(name) {
  const address = process.env[name]?.trim() ?? '';
  if (!address.startsWith('https://')) {
    throw new Error(`Set ${name} to an https:// address. See docs/release.md.`);
  }
  return address;
}

module.exports = ({ config }) => ({
  ...config,
  plugins: [...config.plugins, withStorageSize],
  extra: {
    apiUrl: httpsAddress('API_URL'),
    termsUrl: httpsAddress('TERMS_URL'),
    privacyUrl: httpsAddress('PRIVACY_URL'),
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID ?? '',
    sentryDsn: process.env.SENTRY_DSN ?? '',
  },
});
