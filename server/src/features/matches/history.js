import { sql } from 'kysely';

import { prepared, rowLimit } from '../../db/prepared.js';
import { AFTER_ALL_TEXT, cutPage, isCursorText } from '../../http/paging.js';
import { selectMatchJson } from './match-json.js';
import { matchSides } from './sides.js';
import { fillGaps, gapForSummary, summaryInPlace } from './summaries.js';

export const HISTORY_CURSOR = [isCursorText, isCursorText, isCursorText];

const newestFirst = table => query =>
  query
    .orderBy(`${table}.played_on`, 'desc')
    .orderBy(`${table}.created_at`, 'desc')
    .orderBy(`${table}.id`, 'desc');

const selectPage = summary => (db, $) => {
  const page = db
    .selectFrom(matchSides(db))
    .selectAll()
    .where('player_id', '=', $.playerId)
    .where(sql`(played_on, created_at, id) < (${$.playedOn}, ${$.createdAt}, ${$.id})`)
    .$call(newestFirst('sides'))
    .limit(rowLimit($.limit));
  return selectMatchJson(db, page.as('m'), summary).$call(newestFirst('m'));
};

const findWhole = prepared(selectPage(summaryInPlace));
const findWithGaps = prepared(selectPage(gapForSummary));

const textsOf = rows => rows.map(row => row.json);

// Filling gaps is work for this thread, so another one is asked for whole matches.
const findTexts = async (db, values) => {
  const spare = db.spareReader?.();
  if (spare) return textsOf(await findWhole(spare, values));
  return fillGaps(db, textsOf(await findWithGaps(db, values)));
};

const sortKeyOf = json => {
  const match = JSON.parse(json);
  return [match.played_on, match.created_at, match.id];
};

/** A page of the player's matches, newest first, each as JSON text. */
export const historyPage = async (db, playerId, { limit, after = [AFTER_ALL_TEXT, '', ''] }) => {
  const [playedOn, createdAt, id] = after;
  const values = { playerId, playedOn, createdAt, id, limit: limit + 1 };
  return cutPage(await findTexts(db, values), limit, sortKeyOf);
};
