// Reading and writing one match. Each write takes the `change` that `withPlayersLocked` hands out, and
// numbers the match for both players' feeds.

import { ENTRY_FIELDS } from '../../../../rules/matches.js';
import { prepared, preparedRow, slotsFor } from '../../db/prepared.js';
import { timestamp } from '../../db/values.js';
import { seqOf } from '../../players/locks.js';
import { selectMatchJson } from './match-json.js';

const CHANGING_COLUMNS = [
  ...ENTRY_FIELDS,
  ...['status', 'declined', 'version', 'recorder_seq', 'opponent_seq', 'updated_at'],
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

const insertRow = preparedRow((db, $) =>
  db
    .insertInto('matches')
    .values(slotsFor($, ['id', 'recorder_id', 'created_at', ...CHANGING_COLUMNS]))
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id'),
);

const updateRow = prepared((db, $) =>
  db.updateTable('matches').set(slotsFor($, CHANGING_COLUMNS)).where('id', '=', $.id),
);

export const findMatch = async (db, id) => {
  const row = await findJson(db, { id });
  return row && JSON.parse(row.json);
};

/** `{ recorder_id, opponent_id }`, or nothing. */
export const findMatchPlayers = (db, id) => findPlayers(db, { id });

/** `{ recorder_id }` if a match with this id was deleted, or nothing. */
export const findDeletedMatch = (db, id) => findDeleted(db, { id });

const rowOf = (change, match) => ({
  ...match,
  declined: Number(match.declined),
  recorder_seq: seqOf(change, match.recorder_id),
  opponent_seq: seqOf(change, match.opponent_id),
});

/** Stores a new match of the actor's. False if somebody else has just taken its id. */
export const insertMatch = async (change, entry) => {
  const now = timestamp();
  const match = {
    ...entry,
    recorder_id: change.actorId,
    status: 'pending',
    declined: false,
    version: 1,
    created_at: now,
    updated_at: now,
  };
  return Boolean(await insertRow(change.trx, rowOf(change, match)));
};

/** Stores the next version of a match. */
export const updateMatch = (change, match, values) =>
  updateRow(
    change.trx,
    rowOf(change, { ...match, ...values, version: match.version + 1, updated_at: timestamp() }),
  );

/** Tells a player's phones that the match is no longer theirs. */
export const announceRemoval = async (change, playerId, matchId) => {
  if (!change.players.has(playerId)) return;
  await change.trx
    .insertInto('removals')
    .values({ player_id: playerId, seq: seqOf(change, playerId), match_id: matchId })
    .execute();
};

/** Its corrections and alerts go with it. Its id stays, so that a late retry cannot revive it. */
export const removeMatch = async (change, { id, recorder_id, opponent_id }) => {
  await change.trx.deleteFrom('matches').where('id', '=', id).execute();
  await change.trx.insertInto('deleted_matches').values({ id, recorder_id }).execute();
  await announceRemoval(change, recorder_id, id);
  await announceRemoval(change, opponent_id, id);
};
