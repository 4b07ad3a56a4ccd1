// The aggregate is a running tally with no ids in it, so it outlives the accounts behind it.

import { sql } from 'kysely';

import { PUBLISHING_THRESHOLD } from '../../../../rules/community.js';
import { monthOf } from '../../../../rules/dates.js';
import { prepared } from '../../db/prepared.js';
import { AFTER_ALL_TEXT } from '../../http/paging.js';

const addToTally = prepared((db, $) =>
  db
    .insertInto('activity')
    .values({ period: $.period, country: $.country, matches: $.count })
    .onConflict(conflict =>
      conflict
        .columns(['period', 'country'])
        .doUpdateSet({ matches: sql`activity.matches + excluded.matches` }),
    ),
);

const findPublished = prepared((db, $) =>
  db
    .selectFrom('activity')
    .select(['country', 'period', 'matches'])
    .where('period', '>=', $.from)
    .where('period', '<', $.to)
    .where('matches', '>=', PUBLISHING_THRESHOLD)
    .orderBy('period')
    .orderBy('country'),
);

/** Counts an approved match, or `count` of them, in the month of that day. */
export const countMatch = (trx, country, playedOn, count = 1) =>
  addToTally(trx, { country, period: monthOf(playedOn), count });

/** One row per country and published month of a period, which is a month or a year. */
export const publishedActivity = (db, period) =>
  findPublished(db, { from: period, to: period + AFTER_ALL_TEXT });

/** The latest month in which any country is published, or null. */
export const latestPublishedMonth = async db => {
  const published = db.selectFrom('activity').where('matches', '>=', PUBLISHING_THRESHOLD);
  const latest = await published
    .select('period')
    .orderBy('period', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.period ?? null;
};
