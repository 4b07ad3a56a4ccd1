import { EARLIEST_DAY, isRealDay } from '../../../rules/dates.js';
import { DELETED_PLAYER } from '../../../rules/players.js';
import { feedbackSince } from '../features/feedback/feedback.js';
import { OperatorError } from '../utils/operator-error.js';
import { withDatabase } from './with-database.js';

const reportedPlayer = ({ player_id, display_name, player_email }) =>
  player_id &&
  `  Reports player ${player_id}  ${player_email ? `${player_email}  ${display_name ?? ''}` : DELETED_PLAYER}`;

const reportedVenue = ({ venue_id, venue_name, venue_city }) =>
  venue_id && `  Reports venue ${venue_id}  ${venue_name}, ${venue_city}`;

// Indented, so that no line of a message can pass for the heading of another.
const format = feedback =>
  [
    `${feedback.created_at}  ${feedback.category}  ${feedback.email}`,
    reportedPlayer(feedback),
    reportedVenue(feedback),
    feedback.message.replace(/^/gm, '    '),
  ]
    .filter(Boolean)
    .join('\n');

export const run = async ({ since = EARLIEST_DAY }) => {
  if (!isRealDay(since)) throw new OperatorError('--since must be a day such as 2026-03-31.');
  const feedback = await withDatabase('Cannot read the feedback', ({ db }) =>
    feedbackSince(db, since),
  );
  console.log(feedback.map(format).join('\n\n') || 'No feedback.');
};
