import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export const codeIn = mail => /^\d{8}(?=\r?$)/m.exec(mail)[0];

/** The texts of the mails that a server without SMTP has saved, oldest first. */
export const savedMails = async dataDir => {
  const dir = join(dataDir, 'mail');
  const names = await readdir(dir).catch(() => []);
  return Promise.all(names.sort().map(name => readFile(join(dir, name), 'utf8')));
};

/**
 * A real SMTP server on loopback: `{ env, next, close }`. `env` points a server at it, and `next()`
 * waits for the next `{ to, text }` that it has not handed out yet.
 */
export const startMailbox = async () => {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, done) => {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) });
      smtp.emit('mail');
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Squash <squash@example.com>',
    },
    next: async () => {
      if (mails.length === 0) await once(smtp, 'mail', { signal: AbortSignal.timeout(30_000) });
      return mails.shift();
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
};
