import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { fileURLToPath } from 'node:url';

import envPaths from 'env-paths';

import { OperatorError } from './utils/operator-error.js';

const APP_DIR = fileURLToPath(new URL('../../dist/app', import.meta.url));
const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

const ensure = (condition, message) => {
  if (!condition) throw new OperatorError(message);
};

const isLoopback = host =>
  host === 'localhost' || host === '::1' || (isIP(host) === 4 && host.startsWith('127.'));

const hasScheme = (url, schemes) => URL.canParse(url) && schemes.includes(new URL(url).protocol);

export const isPostgresUrl = text => /^postgres(ql)?:\/\//.test(text);

const isNetwork = text => {
  const [, address, bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const width = { 4: 32, 6: 128 }[isIP(address ?? '')];
  return NAMED_NETWORKS.includes(text) || Number(bits ?? width) <= width;
};

const portOf = ({ PORT }) => {
  if (!PORT) return 3000;
  ensure(/^\d+$/.test(PORT) && Number(PORT) < 65536, 'PORT must be a number from 0 to 65535.');
  return Number(PORT);
};

const tlsOf = ({ TLS_CERT, TLS_KEY }) => {
  if (!TLS_CERT && !TLS_KEY) return null;
  ensure(TLS_CERT && TLS_KEY, 'Set both TLS_CERT and TLS_KEY, or neither.');
  try {
    const tls = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new OperatorError(`TLS_CERT and TLS_KEY must name a PEM pair: ${error.message}`);
  }
};

const trustProxyOf = ({ TRUST_PROXY }) => {
  if (!TRUST_PROXY || TRUST_PROXY === 'false') return false;
  // Only the nearest hop: whatever stands before it in X-Forwarded-For is the client's own claim.
  if (TRUST_PROXY === 'true') return (address, hop) => hop === 0;
  const networks = TRUST_PROXY.split(',').map(text => text.trim());
  ensure(
    networks.every(isNetwork),
    'TRUST_PROXY must be "true" or a list of addresses such as 10.0.0.0/8.',
  );
  return networks;
};

const smtpOf = ({ SMTP_URL, MAIL_FROM }) => {
  if (!SMTP_URL && !MAIL_FROM) return null;
  ensure(SMTP_URL && MAIL_FROM, 'Set both SMTP_URL and MAIL_FROM, or neither.');
  ensure(hasScheme(SMTP_URL, ['smtp:', 'smtps:']), 'SMTP_URL must be an smtp:// or smtps:// URL.');
  ensure(/\S@\S/.test(MAIL_FROM), 'MAIL_FROM must hold an e-mail address.');
  return { url: SMTP_URL, from: MAIL_FROM };
};

/** Without a closing slash, so that a path can follow. The app's own address means the same. */
const publicUrlOf = ({ PUBLIC_URL }) => {
  if (!PUBLIC_URL) return null;
  const expected = 'PUBLIC_URL must be an address such as https://squash.example.org.';
  ensure(hasScheme(PUBLIC_URL, ['http:', 'https:']), expected);
  const { origin, pathname, username, password, search, hash } = new URL(PUBLIC_URL);
  ensure(!(username || password || search || hash), expected);
  return origin + pathname.replace(/(\/app)?\/*$/, '');
};

const reminderDelayMsOf = ({ REMINDER_DELAY }) => {
  const seconds = REMINDER_DELAY || '900';
  ensure(/^\d{1,8}(\.\d+)?$/.test(seconds), 'REMINDER_DELAY must be a number of seconds.');
  return Math.round(seconds * 1000);
};

const androidAppOf = ({ ANDROID_APP_ID, ANDROID_CERT_SHA256 }) => {
  if (!ANDROID_APP_ID && !ANDROID_CERT_SHA256) return null;
  const id = ANDROID_APP_ID || 'app.squashmatchrecord';
  const digests = (ANDROID_CERT_SHA256 ?? '').replace(/[\s:]/g, '').toUpperCase().split(',');
  ensure(/^\w+(\.\w+)+$/.test(id), 'ANDROID_APP_ID must be an id such as org.example.squash.');
  ensure(
    digests.every(hex => /^[0-9A-F]{64}$/.test(hex)),
    "ANDROID_CERT_SHA256 must list the SHA-256 fingerprints of the app's signing certificates.",
  );
  return { id, fingerprints: digests.map(hex => hex.match(/../g).join(':')) };
};

const iosAppIdOf = ({ IOS_APP_ID }) => {
  ensure(
    !IOS_APP_ID || /^[A-Z0-9]{10}(\.[\w-]+)+$/.test(IOS_APP_ID),
    'IOS_APP_ID must be the team id and the bundle id, such as ABCDE12345.app.squashmatchrecord.',
  );
  return IOS_APP_ID || null;
};

/** False on PostgreSQL, and for the stand-in, whose database is in memory. */
export const hasDatabaseFile = ({ databaseUrl, databaseFile }) =>
  !databaseUrl && databaseFile !== ':memory:';

/** Where the data is: all that a command needs when it does not listen. */
export const readStorageSettings = env => {
  const dataDir = resolve(env.DATA_DIR || envPaths('squash-match-record', { suffix: '' }).data);
  ensure(
    !env.DATABASE_URL || isPostgresUrl(env.DATABASE_URL),
    'DATABASE_URL must be a postgres:// URL.',
  );
  return {
    dataDir,
    databaseUrl: env.DATABASE_URL || null,
    databaseFile: join(dataDir, 'squash.sqlite'),
    mailDir: join(dataDir, 'mail'),
    deletedIdsFile: join(dataDir, 'deleted-accounts.txt'),
    lastDatabaseFile: join(dataDir, 'last-database.txt'),
  };
};

/** The server's settings, from environment variables. An empty variable counts as unset. */
export const readSettings = env => {
  const host = env.HOST || '127.0.0.1';
  const tls = tlsOf(env);
  const trustProxy = trustProxyOf(env);
  const rateLimits = env.RATE_LIMITS || 'on';

  ensure(['on', 'off'].includes(rateLimits), 'RATE_LIMITS must be "on" or "off".');
  if (!isLoopback(host)) {
    ensure(
      tls || trustProxy,
      `HOST=${host} needs HTTPS: set TLS_CERT and TLS_KEY, or TRUST_PROXY.`,
    );
    ensure(rateLimits === 'on', 'RATE_LIMITS=off is allowed only on a loopback HOST.');
  }
  return {
    ...readStorageSettings(env),
    host,
    port: portOf(env),
    tls,
    trustProxy,
    smtp: smtpOf(env),
    publicUrl: publicUrlOf(env),
    reminderDelayMs: reminderDelayMsOf(env),
    contact: env.CONTACT?.trim() || null,
    androidApp: androidAppOf(env),
    iosAppId: iosAppIdOf(env),
    rateLimits: rateLimits === 'on',
    appDir: APP_DIR,
  };
};
