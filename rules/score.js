export const MAX_GAMES = 3;

export const SCORE_MESSAGE = 'Enter a score with at least one game won; 3-3 is not allowed.';

export const isGameCount = games => Number.isInteger(games) && games >= 0 && games <= MAX_GAMES;

/** Every pair from 0 to 3 is a score, draws included, except 0-0 and 3-3. */
export const isValidScore = (a, b) =>
  isGameCount(a) && isGameCount(b) && a + b > 0 && a + b < 2 * MAX_GAMES;

export const outcomeOf = (myGames, theirGames) => {
  if (myGames === theirGames) return 'draw';
  return myGames > theirGames ? 'win' : 'loss';
};
