// A data folder remembers the database that it last served. If that one has gone, starting with an
// empty one would sign every player out, and look to the operator as if all were well.

import { existsSync, readFileSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { OperatorError } from '../utils/operator-error.js';
import { readEpoch } from './epoch.js';
import { digest } from './values.js';

// A PostgreSQL database is known by its name, since its host and password may change.
const placeOf = ({ databaseUrl }) =>
  databaseUrl ? digest(/[^/]*$/.exec(databaseUrl.split('?')[0])[0]) : 'sqlite';

const recall = ({ lastDatabaseFile }) => {
  const text = existsSync(lastDatabaseFile) ? readFileSync(lastDatabaseFile, 'utf8') : '';
  const [place, epoch] = text.trim().split(' ');
  return { place, epoch };
};

const gone = ({ databaseUrl, databaseFile }) =>
  new OperatorError(
    `${databaseUrl ? 'The database at DATABASE_URL is empty' : `${databaseFile} is missing or empty`}, ` +
      'but this DATA_DIR has been in use. Check DATABASE_URL, put the database back, or load a backup ' +
      'with "squash-match-record restore FILE". To begin again with no players, run ' +
      '"squash-match-record start-afresh".',
  );

export const hasPlayers = async db =>
  Boolean(await db.selectFrom('profiles').select('id').limit(1).executeTakeFirst());

/** Comes before opening, which would make a new file and discard the old one's write-ahead log. */
export const ensureFileIsThere = settings => {
  const { databaseUrl, databaseFile, lastDatabaseFile, deletedIdsFile, mailDir } = settings;
  if (databaseUrl || (existsSync(databaseFile) && statSync(databaseFile).size > 0)) return;
  const signsOfUse = [lastDatabaseFile, deletedIdsFile, mailDir, `${databaseFile}-wal`];
  if (signsOfUse.some(path => existsSync(path))) throw gone(settings);
};

export const rememberDatabase = async (db, settings) =>
  writeFile(settings.lastDatabaseFile, `${placeOf(settings)} ${await readEpoch(db)}\n`);

/** Refuses an empty database that has taken the place of the one last served. */
export const ensureNotEmptied = async (db, settings) => {
  const last = recall(settings);
  const isSamePlace = last.place === placeOf(settings);
  if (isSamePlace && last.epoch === (await readEpoch(db))) return;
  if (isSamePlace && !(await hasPlayers(db))) throw gone(settings);
  // On a full disk players can still read, and the next start tries again.
  await rememberDatabase(db, settings).catch(() => {});
};
