// A `sync` value is "epoch.seq": the player has every change up to that number. One write can change
// more matches than a reply holds, so a value from the middle of one also names the last match sent.

import { sql } from 'kysely';

import { isId } from '../../../../rules/fields.js';
import { prepared } from '../../db/prepared.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { selectMatchJson } from '../matches/match-json.js';
import { matchSides } from '../matches/sides.js';

const MAX_CHANGES = 1000;
const SYNC = /^([0-9a-f]+)\.(\d{1,15})(?:\.(.+))?$/;

export const syncValue = (...parts) => parts.join('.');

/** The `(seq, id)` that every unseen change comes after. */
const startOf = (since, epoch, player) => {
  const [, itsEpoch, digits, lastId] = (typeof since === 'string' && SYNC.exec(since)) || [];
  if (!itsEpoch || (lastId && !isId(lastId))) {
    throw invalid('since', 'The sync value is not one that this server gave out.');
  }
  const seq = Number(digits);
  if (itsEpoch !== epoch || seq > player.seq) throw new Refusal('sync_reset');
  return lastId ? { seq, id: lastId } : { seq: seq + 1, id: '' };
};

// Changes past `upTo` are left for the next poll, so the two queries need no common snapshot.
const unseen = ($, idColumn) => query =>
  query
    .where('player_id', '=', $.playerId)
    .where(sql`seq between ${$.seq} and ${$.upTo}`)
    .where(sql`(seq > ${$.seq} or ${sql.ref(idColumn)} > ${$.id})`)
    .orderBy('seq')
    .orderBy(idColumn)
    .limit(sql.lit(MAX_CHANGES + 1));

const findChanged = prepared((db, $) => {
  const changed = db.selectFrom(matchSides(db)).selectAll().$call(unseen($, 'id'));
  return selectMatchJson(db, changed.as('m')).select(['m.seq', 'm.id']);
});

const findRemoved = prepared((db, $) =>
  db.selectFrom('removals').select(['seq', 'match_id as id']).$call(unseen($, 'match_id')),
);

const findChanges = async (db, range) => {
  if (range.seq > range.upTo) return [];
  const changes = [...(await findChanged(db, range)), ...(await findRemoved(db, range))];
  return changes.sort((a, b) => a.seq - b.seq || (a.id < b.id ? -1 : 1));
};

/** What changed for the player since a `sync` value. `matches` are JSON texts. */
export const changesSince = async (db, epoch, player, since) => {
  const range = { ...startOf(since, epoch, player), playerId: player.id, upTo: player.seq };
  const changes = await findChanges(db, range);
  if (changes.length === 0) return { matches: [], removed: [], sync: since, more: false };

  const more = changes.length > MAX_CHANGES;
  const sent = changes.slice(0, MAX_CHANGES);
  // A match that left and came back is told by its latest change alone.
  const latest = [...new Map(sent.map(change => [change.id, change])).values()];
  return {
    matches: latest.filter(change => change.json).map(change => change.json),
    removed: latest.filter(change => !change.json).map(change => change.id),
    sync: more ? syncValue(epoch, sent.at(-1).seq, sent.at(-1).id) : syncValue(epoch, player.seq),
    more,
  };
};
