import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';

import { OperatorError } from '../operator-error.js';
import * as initial from './migrations/001-initial.js';

export const MIGRATIONS = { '001-initial': initial };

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
