// A release cannot fall back to this: buildSettings.js refuses to build one without an address.
const DEVELOPMENT_SERVER = 'http://localhost:3000';

export const SERVER_URL = (process.env.SQUASH_SERVER_URL || DEVELOPMENT_SERVER).replace(/\/+$/, '');

export const APP_URL = `${SERVER_URL}/app/`;
