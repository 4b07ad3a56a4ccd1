// Reading and writing matches. Each write takes the `change` that `withPlayersLocked` hands out, and
// numbers the match for both players' feeds.

import { sql } from 'kysely';

import { ENTRY_FIELDS } from '../../../../rules/matches.js';
import { idsIn, isAmong } from '../../db/id-lists.js';
import { prepared, preparedRow, preparedWrite, slotsFor } from '../../db/prepared.js';
import { timestamp } from '../../db/values.js';
import { seqOf } from '../../players/locks.js';
import { selectMatchJson } from './match-json.js';

const CHANGING_COLUMNS = [
  ...ENTRY_FIELDS,
  ...['status', 'declined', 'kept', 'distinct_from'],
  ...['version', 'recorder_seq', 'opponent_seq', 'updated_at'],
];

const findJson = preparedRow((db, $) =>
  selectMatchJson(db, 'matches as m').where('m.id', '=', $.id),
);

const findPlayers = preparedRow((db, $) =>
  db.selectFrom('matches').select(['recorder_id', 'opponent_id']).where('id', '=', $.id),
);

const findDeleted = preparedRow((db, $) =>
  db.selectFrom('deleted_matches').select('recorder_id').where('id', '=', $.id),
);

const insertRow = preparedWrite((db, $) =>
  db
    .insertInto('matches')
    .values({
      ...slotsFor($, ['id', 'recorder_id', ...ENTRY_FIELDS, 'distinct_from']),
      ...slotsFor($, ['recorder_seq', 'opponent_seq']),
      status: 'pending',
      declined: 0,
      version: 1,
      created_at: $.now,
      updated_at: $.now,
    })
    .onConflict(conflict => conflict.column('id').doNothing()),
);

const updateRow = prepared((db, $) =>
  db.updateTable('matches').set(slotsFor($, CHANGING_COLUMNS)).where('id', '=', $.id),
);

export const findMatchText = async (db, id) => (await findJson(db, { id }))?.json;

export const findMatch = async (db, id) => {
  const text = await findMatchText(db, id);
  return text && JSON.parse(text);
};

/** `{ recorder_id, opponent_id }`, or nothing. */
export const findMatchPlayers = (db, id) => findPlayers(db, { id });

/** `{ recorder_id }` if a match with this id was deleted, or nothing. */
export const findDeletedMatch = (db, id) => findDeleted(db, { id });

const rowOf = (change, match) => ({
  ...match,
  declined: Number(match.declined),
  kept: Number(match.declined && match.kept),
  distinct_from: JSON.stringify(match.distinct_from),
  recorder_seq: seqOf(change, match.recorder_id),
  opponent_seq: seqOf(change, match.opponent_id),
});

/** Stores a new match of the actor's. False if somebody else has just taken its id. */
export const insertMatch = (change, id, venueId, entry) =>
  insertRow(change.trx, {
    id,
    recorder_id: change.actorId,
    opponent_id: entry.opponent_id,
    guest_name: entry.guest_name,
    venue_id: venueId,
    played_on: entry.played_on,
    recorder_games: entry.recorder_games,
    opponent_games: entry.opponent_games,
    distinct_from: JSON.stringify(entry.distinct_from ?? []),
    recorder_seq: seqOf(change, change.actorId),
    opponent_seq: seqOf(change, entry.opponent_id),
    now: timestamp(),
  });

/** Stores the next version of a match. */
export const updateMatch = (change, match, values) =>
  updateRow(
    change.trx,
    rowOf(change, { ...match, ...values, version: match.version + 1, updated_at: timestamp() }),
  );

/** Stores a remark on a match. Its version stays, since nothing that a player answers has changed. */
export const annotateMatch = (change, match, values) =>
  updateRow(change.trx, rowOf(change, { ...match, ...values }));

const updateStatuses = prepared((db, $) =>
  db
    .updateTable('matches')
    .set(slotsFor($, ['status', 'declined', 'recorder_seq', 'opponent_seq', 'updated_at']))
    .set({ kept: 0, version: sql`version + 1` })
    .where(isAmong(db, 'id', $.ids)),
);

/** Stores the actor's one answer to any number of matches that a player recorded against them. */
export const setStatuses = (change, recorderId, ids, { status, declined }) =>
  updateStatuses(change.trx, {
    ids: JSON.stringify(ids),
    status,
    declined: Number(declined),
    recorder_seq: seqOf(change, recorderId),
    opponent_seq: seqOf(change, change.actorId),
    updated_at: timestamp(),
  });

const insertRemovals = prepared((db, $) =>
  db
    .insertInto('removals')
    .columns(['player_id', 'seq', 'match_id'])
    .expression(
      sql`select ${$.playerId}, cast(${$.seq} as integer), value from ${idsIn(db, $.ids)}`,
    ),
);

/** Tells a player's phones that the matches are no longer theirs. */
export const announceRemovals = async (change, playerId, ids) => {
  if (!change.players.has(playerId)) return;
  const seq = seqOf(change, playerId);
  await insertRemovals(change.trx, { playerId, seq, ids: JSON.stringify(ids) });
};

const deleteRows = prepared((db, $) => db.deleteFrom('matches').where(isAmong(db, 'id', $.ids)));

const insertDeleted = prepared((db, $) =>
  db
    .insertInto('deleted_matches')
    .columns(['id', 'recorder_id'])
    .expression(sql`select value, ${$.actorId} from ${idsIn(db, $.ids)}`),
);

/**
 * Deletes matches that the actor recorded against one opponent, with their histories and alerts.
 * Their ids stay, so that a late retry cannot revive them.
 */
export const removeMatches = async (change, opponentId, ids) => {
  const values = { actorId: change.actorId, ids: JSON.stringify(ids) };
  await deleteRows(change.trx, values);
  await insertDeleted(change.trx, values);
  await announceRemovals(change, change.actorId, ids);
  await announceRemovals(change, opponentId, ids);
};
