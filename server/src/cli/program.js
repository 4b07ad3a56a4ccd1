import { createRequire } from 'node:module';

import { Command } from 'commander';

import { OperatorError } from '../utils/operator-error.js';

const { description, version } = createRequire(import.meta.url)('../../../package.json');

const SETTINGS_HELP = `
Settings, as environment variables:
  HOST, PORT            where to listen (127.0.0.1, 3000)
  DATA_DIR              folder for the SQLite file and mail (a per-user data folder)
  DATABASE_URL          use PostgreSQL in place of SQLite
  SMTP_URL, MAIL_FROM   send mail; without them each mail is a file in DATA_DIR/mail
  PUBLIC_URL            where players reach this server, for the links in mail
  REMINDER_DELAY        seconds that a result waits unread before it is mailed (900)
  CONTACT               how players reach you; shown on the Privacy screen
  TLS_CERT, TLS_KEY     serve HTTPS from these PEM files
  TRUST_PROXY           "true", or the addresses of the HTTPS proxies in front
  IOS_APP_ID            the iOS app that opens this server's links, as TEAM.bundle.id
  ANDROID_APP_ID, ANDROID_CERT_SHA256
                        the Android app that does, and its signing fingerprints
  RATE_LIMITS           "off" for tests and benchmarks, on loopback only`;

// Each command loads its own code, so that --help is instant and serving loads nothing spare.
const run =
  file =>
  async (...args) =>
    (await import(file)).run(...args);

const buildProgram = () => {
  const program = new Command('squash-match-record')
    .description(description)
    .version(version)
    .addHelpText('after', SETTINGS_HELP);

  program
    .command('serve')
    .description('serve the API and the app (the default)')
    .action(run('./serve.js'));

  program
    .command('backup')
    .description('save the whole database to a new file; safe while the server runs')
    .argument('<file>', 'the file to make, such as squash-2026-03-31.backup')
    .action(run('./backup.js'));

  program
    .command('restore')
    .description('load a backup, but keep accounts as they are now; stop the server first')
    .argument('<file>', 'a backup of either kind of database')
    .option('--replace', 'discard the matches, venues and feedback that the database holds now')
    .option(
      '--previous <database>',
      'keep accounts as this SQLite file or postgres:// URL has them',
    )
    .action(run('./restore.js'));

  program
    .command('start-afresh')
    .description('let the server start empty, although its database has gone')
    .action(run('./start-afresh.js'));

  program
    .command('delete-account')
    .description('delete an account for good, just as its player can in the app')
    .argument('<email>', "the account's e-mail address")
    .action(run('./delete-account.js'));

  const venue = program
    .command('venue')
    .description('find, edit or merge venues; safe while the server runs');

  venue
    .command('find')
    .description('print the venues that a search finds, with their ids')
    .argument('<words...>', 'words of the name or the city')
    .action(run('./venue-find.js'));

  venue
    .command('edit')
    .description('change any venue, on every match that names it')
    .argument('<id>', "the venue's id")
    .option('--name <name>', 'its new name')
    .option('--city <city>', 'its new city')
    .option('--country <code>', 'its new country, such as GB')
    .option('--position <lat,lng>', 'its new position, such as 53.8,-1.55, or "none"')
    .action(run('./venue-edit.js'));

  venue
    .command('merge')
    .description('move all matches from a duplicate to another venue, and unlist it for good')
    .argument('<duplicate>', 'the id of the venue that goes')
    .argument('<kept>', 'the id of the venue that stays')
    .action(run('./venue-merge.js'));

  program
    .command('feedback')
    .description('print the feedback that players have sent, oldest first')
    .option('--since <day>', 'only from this day on, as YYYY-MM-DD')
    .action(run('./feedback.js'));

  program
    .command('compact')
    .description('rewrite the database without the remains of deleted rows; stop the server first')
    .action(run('./compact.js'));

  return program;
};

export const main = async args => {
  // The database is for this user alone, even in a DATA_DIR that others may look into.
  process.umask(0o077);
  try {
    await buildProgram().parseAsync(args.length > 0 ? args : ['serve'], { from: 'user' });
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
};
