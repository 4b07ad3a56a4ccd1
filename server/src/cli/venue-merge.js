import { mergeVenues } from '../features/venues/editing.js';
import { describeVenue } from './venue-text.js';
import { withDatabase } from './with-database.js';

export const run = async (duplicateId, keptId) => {
  const { duplicate, kept, matches } = await withDatabase('Nothing was merged', ({ db }) =>
    mergeVenues(db, duplicateId.toLowerCase(), keptId.toLowerCase()),
  );
  console.log(`Merged  ${describeVenue(duplicate)}\ninto    ${describeVenue(kept)}`);
  console.log(`Matches moved: ${matches}`);
};
