/**
 * What a backup holds: each table with its primary key, after the tables that it refers to. A test
 * fails when the schema differs. The epoch is left out, since a restore starts a new one.
 */
export const TABLES = {
  profiles: ['id'],
  accounts: ['id'],
  tokens: ['hash'],
  reset_codes: ['player_id', 'hash'],
  address_codes: ['player_id', 'hash'],
  mail_queue: ['id'],
  reminders: ['id'],
  attempts: ['email_key', 'network_key', 'kind'],
  pending_erasures: ['player_id'],
  player_fragments: ['fragment', 'id'],
  venues: ['id'],
  venue_fragments: ['fragment', 'id'],
  matches: ['id'],
  corrections: ['id'],
  edits: ['match_id', 'position'],
  removals: ['player_id', 'seq', 'match_id'],
  deleted_matches: ['id'],
  alerts: ['id'],
  blocks: ['blocker_id', 'blocked_id'],
  feedback: ['id'],
  activity: ['period', 'country'],
};

const countRows = async (db, table) =>
  (await db.selectFrom(table).select(db.fn.countAll().as('count')).executeTakeFirst()).count;

/** The figures by which an operator can tell that it is the right database. */
export const countRecords = async db => ({
  accounts: await countRows(db, 'accounts'),
  matches: await countRows(db, 'matches'),
});
