import { EARLIEST_DAY, isRealDay } from '../../../rules/dates.js';
import { feedbackSince } from '../features/feedback/feedback.js';
import { OperatorError } from '../operator-error.js';
import { withDatabase } from './with-database.js';

// Indented, so that no line of a message can pass for the heading of another.
const format = ({ created_at, category, email, message }) =>
  `${created_at}  ${category}  ${email}\n${message.replace(/^/gm, '    ')}`;

export const run = async ({ since = EARLIEST_DAY }) => {
  if (!isRealDay(since)) throw new OperatorError('--since must be a day such as 2026-03-31.');
  const feedback = await withDatabase('Cannot read the feedback', ({ db }) =>
    feedbackSince(db, since),
  );
  console.log(feedback.map(format).join('\n\n') || 'No feedback.');
};
