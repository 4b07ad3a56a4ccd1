import { venuePage } from '../features/venues/search.js';
import { describeVenue } from './venue-text.js';
import { withDatabase } from './with-database.js';

const MAX_PRINTED = 100;

export const run = async words => {
  const { rows, after } = await withDatabase('Cannot read the venues', ({ db }) =>
    venuePage(db, { query: words.join(' ') }, { limit: MAX_PRINTED }),
  );
  console.log(rows.map(describeVenue).join('\n') || 'No venue found.');
  if (after) console.log('There are more. Add a word to narrow the search.');
};
