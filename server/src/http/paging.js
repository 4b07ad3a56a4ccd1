import { invalid } from './refusal.js';

const DEFAULT_LIMIT = 50;
const MAX_LIMIT = 1000;

/** Sorts after every stored id, day and timestamp. */
export const AFTER_ALL_TEXT = '~';

export const MAX_INTEGER = 2 ** 31 - 1;

export const isCursorText = value => typeof value === 'string' && !value.includes('\0');

export const isCursorInteger = value => Number.isInteger(value) && Math.abs(value) <= MAX_INTEGER;

const limitOf = ({ limit }) => {
  if (limit === undefined) return DEFAULT_LIMIT;
  if (typeof limit === 'string' && /^[1-9]\d*$/.test(limit) && Number(limit) <= MAX_LIMIT) {
    return Number(limit);
  }
  throw invalid('limit', `The limit must be a whole number from 1 to ${MAX_LIMIT}.`);
};

const decode = cursor => {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
};

const positionOf = ({ cursor }, checks) => {
  if (cursor === undefined) return undefined;
  const position = decode(cursor);
  const fits = Array.isArray(position) && position.length === checks.length;
  if (fits && checks.every((check, index) => check(position[index]))) return position;
  throw invalid('cursor', 'The cursor is not one that this list gave out.');
};

/** The page that a query asks for. `after` is the sort key in its cursor, one part per check. */
export const pageRequest = (query, checks) => ({
  limit: limitOf(query),
  after: positionOf(query, checks),
});

/** Cuts a page from up to `limit + 1` rows. `after` is the sort key to go on from, or null. */
export const cutPage = (rows, limit, sortKeyOf) => ({
  rows: rows.slice(0, limit),
  after: rows.length > limit ? sortKeyOf(rows[limit - 1]) : null,
});

export const cursorFor = after => after && Buffer.from(JSON.stringify(after)).toString('base64url');
