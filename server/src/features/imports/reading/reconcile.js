// Settles the roles that depend on a table's other columns. Each step is given the columns, `all(role)`
// and `has(role)`, and changes roles in place.

import { REPEATABLE_ROLES } from '../../../../../rules/imports.js';

const POINTS = ['points', 'punkte', 'puntos'];
const VENUE_OR_CITY = ['location', 'place', 'ort', 'lieu', 'lugar'];
const PAIRS = [
  ['my_games', 'their_games'],
  ['winner_games', 'loser_games'],
];

const recast = (columns, role) => columns.forEach(column => (column.role = role));

const settlePlayers = ({ columns, all, has }) => {
  const isClubSheet = (has('player') && has('opponent')) || has('loser');
  // "Home score" is only someone's where the row says who was at home.
  recast(all('first_games'), isClubSheet ? 'my_games' : null);
  recast(all('second_games'), isClubSheet ? 'their_games' : null);
  const hasSurname = all('opponent').some(({ word }) => /(sur|last)name$/.test(word));
  if (!hasSurname) recast(all('first_name'), null);
  if (isClubSheet) return;

  // An unknown column of names may be a second player or the winner. The layout is then left
  // incomplete, or with two opponents, so that the player is asked.
  const strangers = columns.filter(({ word, role, hasNames }) => !word && !role && hasNames);
  if (all('player').length > 1 || strangers.length === 0)
    recast(all('player').slice(-1), 'opponent');
  const opponents = new Set(all('opponent')[0]?.samples);
  const isAmongOpponents = ({ samples }) =>
    samples.filter(name => opponents.has(name)).length > samples.length / 4;
  if (!has('player')) recast(strangers.filter(isAmongOpponents), 'opponent');
};

/** One heading often spans a column for each game. */
const extendGames = ({ columns }) => {
  for (const [index, column] of columns.slice(1).entries()) {
    const { role, hasGame } = columns[index];
    const followsGame = role === 'game' || (role === 'score' && hasGame);
    if (followsGame && !column.heading && column.hasScores) column.role = 'game';
  }
};

/** Two columns of bare numbers under "Score" are the two sides. One alone is league points. */
const settleBareNumbers = ({ columns, all, has }) => {
  const counts = all('score').filter(({ hasNumbers }) => hasNumbers);
  const [first, ...rest] = counts;
  recast(counts, null);
  if (!first || has('my_games')) return;
  const beside = columns[columns.indexOf(first) + 1];
  const second =
    all('their_games')[0] ??
    rest.find(({ word }) => word === first.word) ??
    (beside?.heading === '' && beside.hasNumbers && beside);
  if (second) [first.role, second.role] = ['my_games', 'their_games'];
};

const dropLeaguePoints = ({ all, has }) => {
  const points = all('score').filter(({ word, hasGames }) => POINTS.includes(word) && !hasGames);
  if (all('score').length > points.length || has('my_games')) recast(points, null);
};

/** Without another score, a "Won" column of ones and noughts counts games after all. */
const settleWon = ({ all, has }) => {
  const counts = all('won').filter(({ hasNumbers }) => hasNumbers);
  if (!['score', 'game', 'my_games', 'my_points'].some(has)) recast(counts, 'my_games');
};

const settleDate = ({ all, has }) => {
  if (['day', 'month', 'year'].every(has)) recast(all('date'), null);
  else if (!has('date') && !has('month')) recast(all('day'), 'date');
  if (has('date')) recast(['day', 'month'].flatMap(all), null);
};

const keepBestOfEach = ({ columns, all, has }) => {
  const byMerit = (a, b) => a.isEmpty - b.isEmpty || (a.rank ?? Infinity) - (b.rank ?? Infinity);
  for (const role of new Set(columns.map(column => column.role))) {
    if (!role || REPEATABLE_ROLES.includes(role)) continue;
    const [best, ...rest] = all(role).sort(byMerit);
    for (const column of rest) {
      // The same heading twice, as in two tables side by side, is left for the player to settle.
      if (column.word === best.word && ['date', 'opponent'].includes(role)) continue;
      if (!column.word && role === 'opponent') continue;
      const isCity = role === 'venue' && VENUE_OR_CITY.includes(column.word) && !has('city');
      column.role = isCity ? 'city' : null;
    }
  }
};

const dropHalves = ({ all, has }) => {
  for (const pair of PAIRS) if (has('score') && !pair.every(has)) recast(pair.flatMap(all), null);
  // Beside a name and no city, a country is the opponent's.
  if (!has('city')) recast(all('country'), null);
};

const STEPS = [
  settlePlayers,
  extendGames,
  settleBareNumbers,
  dropLeaguePoints,
  settleWon,
  settleDate,
  keepBestOfEach,
  dropHalves,
];

export const reconcileRoles = columns => {
  const all = role => columns.filter(column => column.role === role);
  const has = role => all(role).length > 0;
  for (const step of STEPS) step({ columns, all, has });
};
