export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_COLUMNS = 100;

export const FILE_TOO_LARGE =
  'This file is larger than 5 MB. Split it, or save only the sheet of results as CSV.';

/** Nobody may be called "Deleted player", so an export's matches against one come in under this. */
export const FORMER_PLAYER = 'Former player';

export const DATE_ORDERS = ['dmy', 'mdy'];

/**
 * What a column can hold. In a sheet of many players, `player` and `opponent` are a row's first and
 * second player, and "my" means the first.
 */
export const COLUMN_ROLES = [
  ...['date', 'opponent', 'score', 'result', 'my_games', 'their_games', 'venue', 'city', 'country'],
  ...['player', 'winner', 'loser', 'winner_games', 'loser_games', 'reversed_score', 'game', 'won'],
  ...['my_points', 'their_points'],
  ...['first_name', 'day', 'month', 'year', 'note', 'declined_by'],
];

export const REPEATABLE_ROLES = ['score', 'game', 'my_points', 'their_points', 'note'];

/** Why columns with these roles do not describe a match, or null. An unused column is null. */
export const columnsProblem = roles => {
  const has = (...wanted) => wanted.every(role => roles.includes(role));
  const single = roles.filter(role => role && !REPEATABLE_ROLES.includes(role));
  const hasScore =
    ['score', 'reversed_score', 'game'].some(role => has(role)) ||
    has('my_points') ||
    has('my_games', 'their_games') ||
    has('winner_games', 'loser_games');

  if (!has('date') && !has('day', 'month', 'year')) return 'Choose the column with the date.';
  if (!has('opponent') && !has('winner', 'loser')) return 'Choose the column with the opponent.';
  if (!hasScore) return "Choose the column with the score, or one for each side's games.";
  const count = wanted => roles.filter(role => role === wanted).length;
  if (count('my_points') !== count('their_points'))
    return "Choose both sides' points for each game.";
  return new Set(single).size < single.length
    ? 'Two columns hold the same thing. Choose "Not used" for one of them.'
    : null;
};
