// The environment variables that are written into a phone bundle as it is built.
const SETTINGS = ['SQUASH_SERVER_URL', 'SQUASH_SENTRY_DSN'];

/** Differs whenever a setting does, so that no cache serves code built with an older one. */
const settingsKey = () => JSON.stringify(SETTINGS.map(name => process.env[name]));

const checkReleaseSettings = () => {
  const { SQUASH_SERVER_URL: address, SQUASH_LINK_HOST: linkHost } = process.env;
  const { protocol, hostname } = URL.canParse(address) ? new URL(address) : {};
  if (protocol !== 'https:') {
    throw new Error("A release needs SQUASH_SERVER_URL set to the server's https:// address.");
  }
  // Only Xcode sets this. With another host, the server's links would open in the browser.
  if (linkHost !== undefined && linkHost !== hostname) {
    throw new Error(`Set SQUASH_LINK_HOST to ${hostname} in the Xcode target's build settings.`);
  }
};

module.exports = { checkReleaseSettings, SETTINGS, settingsKey };
