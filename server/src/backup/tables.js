/**
 * What a backup holds: each table with its primary key, after the tables that it refers to. A test
 * fails when the schema differs.
 */
export const TABLES = {
  profiles: ['id'],
  accounts: ['id'],
  tokens: ['hash'],
  reminders: ['id'],
  attempts: ['email_key', 'network_key', 'kind'],
  pending_erasures: ['player_id'],
  player_fragments: ['fragment', 'id'],
  venues: ['id'],
  venue_fragments: ['fragment', 'id'],
  imports: ['id'],
  matches: ['id'],
  corrections: ['id'],
  edits: ['match_id', 'position'],
  removals: ['player_id', 'seq', 'match_id'],
  deleted_matches: ['id'],
  alerts: ['id'],
  blocks: ['blocker_id', 'blocked_id'],
  invitations: ['hash'],
  linked_matches: ['recorder_id', 'match_id'],
  feedback: ['id'],
  activity: ['period', 'country'],
  backups: ['made_at'],
};

/** Left out: live codes, which would open accounts, and what a restore makes anew. */
export const UNSAVED_TABLES = [
  'address_codes',
  'mail_queue',
  'reset_codes',
  'epoch',
  'write_probes',
];

const countRows = async (db, table) =>
  (await db.selectFrom(table).select(db.fn.countAll().as('count')).executeTakeFirst()).count;

/** The figures by which an operator can tell that it is the right database. */
export const countRecords = async db => ({
  accounts: await countRows(db, 'accounts'),
  matches: await countRows(db, 'matches'),
});
