// A restore may lose what came after the backup, but it must expose nobody. So whatever guards a
// player is taken from the newer database, and where there is none, every way in is closed.

import { sql } from 'kysely';

import { insertPage, pagesOf } from './pages.js';
import { TABLES } from './tables.js';

/** Besides the profiles, these keep their newer rows and none of the backup's. */
const KEPT = [
  'accounts',
  'tokens',
  'reset_codes',
  'address_codes',
  'attempts',
  'blocks',
  'invitations',
  'player_fragments',
  'mail_queue',
  'reminders',
  'backups',
];

const IS_UNMAILED = sql`(read = 0 and mailed = 0)`;

/** Of these tables, only the newer rows that fit a condition matter. */
const CONSULTED = { alerts: IS_UNMAILED, venues: sql`listed = 1` };

const POSITION_COLUMNS = ['lat', 'lng', 'x', 'y', 'z', 'cell'];

const newer = table => `newer_${table}`;

const exists = async query => Boolean(await query.selectAll().limit(1).executeTakeFirst());

/** Copies the newer state into temporary tables, from the database `previous` if one is given. */
export const setNewerStateAside = async (trx, previous) => {
  const tables = ['profiles', ...Object.keys(CONSULTED), ...KEPT];
  const conditionFor = table => CONSULTED[table] ?? sql`true`;
  for (const table of tables) {
    const condition = previous ? sql`false` : conditionFor(table);
    await sql`create temporary table ${sql.id(newer(table))} as
              select * from ${sql.id(table)} where ${condition}`.execute(trx);
  }
  if (!previous) return;

  const lasting = tables.filter(table => table in TABLES);
  for await (const page of pagesOf(previous, lasting, conditionFor)) {
    await insertPage(trx, { ...page, table: newer(page.table) });
  }
};

/** What was set aside may be empty, another club's, or a stale copy that is older than the backup. */
const isReallyNewer = async (trx, madeAt) => {
  const lacksAny = (table, key) =>
    exists(
      trx.selectFrom(
        trx
          .selectFrom(table)
          .select(key)
          .except(trx.selectFrom(newer(table)).select(key))
          .as('missing'),
      ),
    );
  if (!(await exists(trx.selectFrom(newer('profiles'))))) return false;
  if (await lacksAny('profiles', 'id')) return false;
  if (await exists(trx.selectFrom('backups'))) return !(await lacksAny('backups', 'made_at'));
  // Release 0.1.0 listed no backups, so an earlier entry is one that the database was restored from.
  return !(await exists(trx.selectFrom(newer('backups')).where('made_at', '<', madeAt)));
};

/** Players who joined since keep their accounts too, so their phones can resend what was lost. */
const keepProfiles = async trx => {
  const sample = await trx.selectFrom(newer('profiles')).selectAll().limit(1).executeTakeFirst();
  // `seq` numbers the matches, which are the backup's.
  const columns = Object.keys(sample).filter(column => column !== 'seq');
  const changes = Object.fromEntries(columns.map(name => [name, sql.ref(`excluded.${name}`)]));
  delete changes.id;
  await trx
    .insertInto('profiles')
    .columns(columns)
    // Without a WHERE, SQLite would read the ON as a join's.
    .expression(
      trx
        .selectFrom(newer('profiles'))
        .select(columns)
        .where(sql`true`),
    )
    .onConflict(conflict => conflict.column('id').doUpdateSet(changes))
    .execute();
  await trx
    .updateTable('profiles')
    .set({ home_venue_id: null })
    .where('home_venue_id', 'is not', null)
    .where(sql`not exists (select 1 from venues where venues.id = home_venue_id)`)
    .execute();
};

/** A position that its author has taken back may be their home. */
const keepPositions = trx =>
  trx
    .updateTable('venues')
    .from(`${newer('venues')} as later`)
    .set(Object.fromEntries(POSITION_COLUMNS.map(name => [name, sql.ref(`later.${name}`)])))
    .whereRef('later.id', '=', 'venues.id')
    .where(sql`(later.lat is distinct from venues.lat or later.lng is distinct from venues.lng)`)
    .execute();

const keepNewerState = async trx => {
  await keepProfiles(trx);
  await keepPositions(trx);
  for (const table of KEPT) {
    await trx.deleteFrom(table).execute();
    await sql`insert into ${sql.id(table)} select * from ${sql.id(newer(table))}`.execute(trx);
  }
};

const closeEveryWayIn = async (trx, madeAt) => {
  // Those of deleted accounts stay, to tell their phones to wipe themselves.
  await trx.deleteFrom('tokens').where('player_id', 'is not', null).execute();
  await trx.deleteFrom('invitations').execute();
  // Anyone may have unsubscribed since.
  await trx
    .updateTable('accounts')
    .set({ reminders: 0 })
    .where('email_confirmed_at', 'is not', null)
    .execute();
  await trx.deleteFrom(newer('alerts')).execute();
  await listBackup(trx, madeAt);
};

/** Puts on record that the database is no older than this backup. */
export const listBackup = (db, madeAt) =>
  db
    .insertInto('backups')
    .values({ made_at: madeAt })
    .onConflict(conflict => conflict.doNothing())
    .execute();

/** Lays what was set aside over the backup's rows. False if there was nothing newer to keep. */
export const applyNewerState = async (trx, madeAt) => {
  const isKept = await isReallyNewer(trx, madeAt);
  await (isKept ? keepNewerState(trx) : closeEveryWayIn(trx, madeAt));

  // An alert is mailed once, so only those that are known not to have been still can be.
  const unmailed = trx.selectFrom('alerts').select('id').where(IS_UNMAILED);
  await trx
    .updateTable('alerts')
    .set({ mailed: 1 })
    .where('id', 'in', unmailed.except(trx.selectFrom(newer('alerts')).select('id')))
    .execute();
  return isKept;
};
