import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { ok } from './players.js';
import { until } from './until.js';

const PATIENCE_MS = 30_000;

export const codeIn = mail => /^\d{8}(?=\r?$)/m.exec(mail)[0];

/** The texts of the mails that a server without SMTP has saved, oldest first. */
export const savedMails = async dataDir => {
  const dir = join(dataDir, 'mail');
  const names = await readdir(dir).catch(() => []);
  return Promise.all(names.sort().map(name => readFile(join(dir, name), 'utf8')));
};

export const latestSavedCode = async dataDir => codeIn((await savedMails(dataDir)).at(-1));

export const untilAllMailed = db =>
  until(async () => !(await db.selectFrom('mail_queue').select('id').executeTakeFirst()));

/**
 * A real SMTP server on loopback, which takes smtp-server's `options`. `env` points a server at it.
 * `next(address?)` waits for the next `{ to, text }` that it has not handed out yet, and `unread`
 * lists those. While `isDown` is set, it turns every connection away.
 */
export const startMailbox = async options => {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (session, done) =>
      done(mailbox.isDown ? Object.assign(new Error('Down'), { responseCode: 421 }) : null),
    onData: async (stream, { envelope }, done) => {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) });
      smtp.emit('mail');
      done();
    },
    ...options,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const unread = address => mails.filter(({ to }) => !address || to.includes(address));

  const next = async address => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    while (unread(address).length === 0) await once(smtp, 'mail', { signal });
    return mails.splice(mails.indexOf(unread(address)[0]), 1)[0];
  };

  const mailbox = {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Squash <squash@example.com>',
    },
    isDown: false,
    unread,
    next,
    nextCode: async address => codeIn((await next(address)).text),
    /** Confirms the player's present address. */
    confirm: async player => {
      await ok(player.post('/account/email', {}));
      await ok(
        player.post('/account/email/confirm', { code: await mailbox.nextCode(player.email) }),
      );
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
  return mailbox;
};
