// The two ways out for a mail. Each has `send(mail, message)`, and `status()`, which resolves to
// 'working', 'failing' or 'off'.

import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { withAccountLocked } from '../players/locks.js';

const LOCAL_SENDER = 'Squash Match Record <no-reply@localhost>';
const SMTP_TIMEOUT_MS = 15_000;
const STATUS_LIFETIME_MS = 20_000;

// Most runs send no mail, so nodemailer is loaded with the first.
const createTransport = async options => (await import('nodemailer')).createTransport(options);

const mailOptions = (from, { to, subject, paragraphs, headers }) => ({
  from,
  // As an object, the address is never parsed as a list of recipients.
  to: { address: to },
  subject,
  text: paragraphs.filter(Boolean).join('\r\n\r\n'),
  headers: { 'Auto-Submitted': 'auto-generated', ...headers },
});

export const folderTransport = (db, mailDir) => ({
  send: async ({ id, player_id }, message) => {
    const transport = await createTransport({ streamTransport: true, buffer: true });
    const written = await transport.sendMail(mailOptions(LOCAL_SENDER, message));
    await mkdir(mailDir, { recursive: true, mode: 0o700 });
    const path = join(mailDir, `${Date.now()}-${id.slice(-4)}-${player_id}.eml`);
    // Under the lock, so that no file can appear after the account's deletion.
    await withAccountLocked(db, player_id, () => writeFile(path, written.message, { mode: 0o600 }));
  },
  status: async () => 'off',
});

export const removeMailOf = async (mailDir, playerId) => {
  const names = await readdir(mailDir).catch(error => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
  for (const name of names) {
    if (name.endsWith(`${playerId}.eml`)) await rm(join(mailDir, name), { force: true });
  }
};

/** Left to itself, nodemailer signs in unencrypted when the offer of STARTTLS is stripped. */
const guardingCredentials = address => {
  const url = new URL(address);
  if (!url.username && !url.password) return address;
  url.searchParams.set('requireTLS', 'true');
  return url.href;
};

export const smtpTransport = ({ url, from }) => {
  const connect = () =>
    createTransport({
      url: guardingCredentials(url),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });

  // Asked of the mail server itself: how real mails fare would show whether an address got one.
  const probe = async () =>
    (await connect()).verify().then(
      () => 'working',
      () => 'failing',
    );
  let lastProbe = { until: 0 };

  return {
    send: async (mail, message) => (await connect()).sendMail(mailOptions(from, message)),
    status: () => {
      if (Date.now() > lastProbe.until) {
        lastProbe = { status: probe(), until: Date.now() + STATUS_LIFETIME_MS };
      }
      return lastProbe.status;
    },
  };
};

/** True when the mail server has refused the recipient for good. */
export const isBounce = error => error.command === 'RCPT TO' && error.responseCode >= 550;
