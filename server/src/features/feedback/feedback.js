import { newId, timestamp } from '../../db/values.js';
import { withAccountLocked } from '../../players/locks.js';

export const saveFeedback = async (db, playerId, { category, message }) => {
  const feedback = { id: newId(), category, message, created_at: timestamp() };
  await withAccountLocked(db, playerId, trx =>
    trx
      .insertInto('feedback')
      .values({ ...feedback, user_id: playerId })
      .execute(),
  );
  return feedback;
};

export const feedbackOf = (db, playerId) =>
  db
    .selectFrom('feedback')
    .select(['id', 'category', 'message', 'created_at'])
    .where('user_id', '=', playerId)
    .orderBy('created_at')
    .execute();

/** Everyone's feedback from a day on, oldest first, with the address to answer. */
export const feedbackSince = (db, day) =>
  db
    .selectFrom('feedback')
    .innerJoin('accounts', 'accounts.id', 'feedback.user_id')
    .select(['feedback.created_at', 'category', 'email', 'message'])
    .where('feedback.created_at', '>=', day)
    .orderBy('feedback.created_at')
    .execute();
