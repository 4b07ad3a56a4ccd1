import { newId, timestamp } from '../../db/values.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { withAccountLocked } from '../../players/locks.js';

const FIELDS = ['id', 'category', 'message', 'player_id', 'venue_id', 'created_at'];

const REPORTED_TABLES = { player_id: 'profiles', venue_id: 'venues' };

const requireReported = async (trx, values) => {
  for (const [field, table] of Object.entries(REPORTED_TABLES)) {
    const reported = trx.selectFrom(table).select('id').where('id', '=', values[field]);
    if (values[field] && !(await reported.executeTakeFirst())) {
      throw invalid(field, 'There is nothing with that id to report.');
    }
  }
};

/**
 * Returns `{ feedback, isNew }`. Sending one's own id again keeps one copy, in its latest words: the
 * player may have gone on typing while they did not know that it had arrived.
 */
export const saveFeedback = (
  db,
  playerId,
  { id, category, message, player_id = null, venue_id = null },
) =>
  withAccountLocked(db, playerId, async trx => {
    const values = { category, message, player_id, venue_id };
    await requireReported(trx, values);
    const added = await trx
      .insertInto('feedback')
      .values({ ...values, id: id ?? newId(), user_id: playerId, created_at: timestamp() })
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning(FIELDS)
      .executeTakeFirst();
    if (added) return { feedback: added, isNew: true };

    const own = trx.updateTable('feedback').where('id', '=', id).where('user_id', '=', playerId);
    const feedback = await own.set(values).returning(FIELDS).executeTakeFirst();
    if (!feedback) throw new Refusal('id_taken');
    return { feedback, isNew: false };
  });

export const feedbackOf = (db, playerId) =>
  db
    .selectFrom('feedback')
    .select(FIELDS)
    .where('user_id', '=', playerId)
    .orderBy('created_at')
    .execute();

/** Everyone's feedback from a day on, oldest first, with the address to answer and what it reports. */
export const feedbackSince = (db, day) =>
  db
    .selectFrom('feedback')
    .innerJoin('accounts as sender', 'sender.id', 'feedback.user_id')
    .leftJoin('profiles', 'profiles.id', 'feedback.player_id')
    .leftJoin('accounts as reported', 'reported.id', 'feedback.player_id')
    .leftJoin('venues', 'venues.id', 'feedback.venue_id')
    .select(['feedback.created_at', 'category', 'sender.email', 'message'])
    .select(['player_id', 'display_name', 'reported.email as player_email'])
    .select(['venue_id', 'venues.name as venue_name', 'venues.city as venue_city'])
    .where('feedback.created_at', '>=', day)
    .orderBy('feedback.created_at')
    .execute();
