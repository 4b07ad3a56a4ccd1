import fs from 'node:fs/promises';
import path from 'node:path';

import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';

import { OperatorError } from '../utils/operator-error.js';

const load = async file => [path.basename(file, '.js'), await import(`./migrations/${file}`)];

const files = await fs.readdir(new URL('migrations', import.meta.url));

/** Every module in `migrations/`, in the order of their numbers. */
export const MIGRATIONS = Object.fromEntries(
  await Promise.all(
    files
      .filter(file => /^\d+-.+\.js$/.test(file))
      .sort()
      .map(load),
  ),
);

const isFromNewerRelease = async db => {
  const applied = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  return applied.some(({ name }) => !(name in MIGRATIONS));
};

/** Brings the schema up to date. Several processes may do so at once. */
export const migrate = async db => {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (await isFromNewerRelease(db).catch(() => false)) {
    throw new OperatorError('The database is from a newer release. Upgrade squash-match-record.');
  }
  throw error;
};
