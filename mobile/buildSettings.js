// The environment variables that are written into a phone bundle as it is built.
const SETTINGS = ['SQUASH_SERVER_URL', 'SQUASH_SENTRY_DSN'];

/** Differs whenever a setting does, so that no cache serves code built with an older one. */
const settingsKey = () => JSON.stringify(SETTINGS.map(name => process.env[name]));

const checkReleaseSettings = () => {
  const address = process.env.SQUASH_SERVER_URL;
  if (URL.canParse(address) && new URL(address).protocol === 'https:') return;
  throw new Error("A release needs SQUASH_SERVER_URL set to the server's https:// address.");
};

module.exports = { checkReleaseSettings, SETTINGS, settingsKey };
