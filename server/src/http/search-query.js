import { invalid } from './refusal.js';

const MAX_SEARCH_LENGTH = 200;

/** The `q` of a request, or null if it is blank. */
export const searchQuery = ({ q = '' }) => {
  if (typeof q !== 'string' || q.length > MAX_SEARCH_LENGTH) {
    throw invalid('q', `Search for one text of at most ${MAX_SEARCH_LENGTH} characters.`);
  }
  return q.trim() || null;
};
