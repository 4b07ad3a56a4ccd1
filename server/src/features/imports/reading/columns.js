// What each column holds, from its heading and its cells. The heading alone is not enough: "Against"
// is a name in one sheet and a count of games in the next, and "Result" is W or 3-1.

import { REPEATABLE_ROLES } from '../../../../../rules/imports.js';
import { attempt } from './problem.js';
import { readYesOrNo } from './results.js';
import { areFinishedGames, readScoreCell } from './scores.js';
import { meaningOf } from './words.js';

const SAMPLE_SIZE = 200;
const GAME_HEADING =
  /^(g|s|game|set|satz|jeu|juego) ?[1-5]$|^[1-5](st|nd|rd|th|\.)? ?(game|set|satz)$/i;
const OPPONENT_FIRST = /[([]\s*(them|their|opp|against|lost)/i;
const VENUE_OR_CITY = ['location', 'place', 'ort', 'lieu', 'lugar'];
const GAMES_OF = {
  player: 'my_games',
  opponent: 'their_games',
  winner: 'winner_games',
  loser: 'loser_games',
};

/** The first cells of a column that hold anything. */
export const samplesOf = (rows, index, count) => {
  const samples = [];
  for (const { cells } of rows) {
    if (cells[index] && samples.push(cells[index]) === count) break;
  }
  return samples;
};

const describe = (heading, samples, outcomeWords) => {
  const mostly = (values, holds) => values.filter(holds).length > values.length / 2;
  const reads = samples.map(text => attempt(() => readScoreCell(text, outcomeWords)));
  const outcomes = new Set(reads.map(({ outcome }) => outcome));
  return {
    heading,
    samples,
    ...meaningOf(heading),
    isEmpty: samples.length === 0,
    hasNumbers: mostly(samples, text => Number.isFinite(Number(text.replace(',', '.')))),
    hasFlags: samples.every(text => readYesOrNo(text) !== undefined),
    hasNames: mostly(samples, text => /^\p{L}\D*[ .]\p{L}\D*$/u.test(text)),
    hasScores: reads.some(({ pairs }) => pairs?.length > 0),
    hasGame: mostly(reads, ({ pairs }) => pairs?.length === 1 && areFinishedGames(pairs)),
    hasGames: mostly(reads, ({ pairs }) => pairs?.length > 1),
    hasOutcomes:
      mostly(reads, ({ outcome }) => outcome) &&
      outcomes.has('loss') &&
      // L alone may be a left-hander.
      (outcomes.has('win') || samples[0].length > 1),
  };
};

/** The role that a column would have if it stood alone. */
const ownRole = column => {
  const { heading, role, word, hasNumbers } = column;
  if (GAME_HEADING.test(heading)) return hasNumbers ? null : 'game';
  if (role in GAMES_OF && hasNumbers) return GAMES_OF[role];
  if (['won', 'win', 'w', 'gewonnen'].includes(word) && column.hasFlags && !column.isEmpty)
    return 'won';
  if (role === 'score' && OPPONENT_FIRST.test(heading))
    return hasNumbers ? 'their_games' : 'reversed_score';
  if (role === 'result' && column.hasScores) return 'score';
  if (role === 'result' && hasNumbers) return column.hasFlags ? 'won' : null;
  if (hasNumbers && /^(played|courts?|place|pista|cancha)$/.test(word)) return null;
  // Missing a column of W and L would turn every "L, 3-1" into a win.
  if (column.hasOutcomes && role !== 'score') return column.hasScores ? 'score' : 'result';
  return role ?? null;
};

/** Settles the roles that depend on the other columns. */
const reconcile = columns => {
  const all = role => columns.filter(column => column.role === role);
  const has = role => all(role).length > 0;
  const recast = (found, role) => found.forEach(column => (column.role = role));
  const isClubSheet = (has('player') && has('opponent')) || has('loser');

  // "Home score" is only someone's where the row says who was at home.
  recast(all('first_games'), isClubSheet ? 'my_games' : null);
  recast(all('second_games'), isClubSheet ? 'their_games' : null);
  // An unknown column of names may be a second player or the winner, which the player must say.
  const strangers = columns.filter(({ word, role, hasNames }) => !word && !role && hasNames);
  if (!isClubSheet && !has('opponent') && (all('player').length > 1 || strangers.length === 0)) {
    recast(all('player').slice(-1), 'opponent');
  }
  // One heading often spans a column for each game.
  for (const [index, column] of columns.slice(1).entries()) {
    const { role, hasGame } = columns[index];
    const followsGame = role === 'game' || (role === 'score' && hasGame);
    if (followsGame && !column.heading && column.hasScores) column.role = 'game';
  }
  if (!all('opponent').some(({ word }) => /(sur|last)name$/.test(word)))
    recast(all('first_name'), null);

  // Two columns of bare numbers under "Score" are the two sides. One is league points.
  const counts = all('score').filter(({ hasNumbers }) => hasNumbers);
  recast(counts, null);
  const beside = columns[columns.indexOf(counts[0]) + 1];
  const second =
    counts.slice(1).find(({ word }) => word === counts[0].word) ??
    (beside?.heading === '' && beside);
  if (counts[0] && !has('my_games') && (second?.hasNumbers || has('their_games'))) {
    recast([counts[0]], 'my_games');
    if (!has('their_games')) recast([second], 'their_games');
  }
  const leaguePoints = all('score').filter(
    c => /^(points|punkte|puntos)$/.test(c.word) && !c.hasGames,
  );
  if (all('score').length > leaguePoints.length || has('my_games')) recast(leaguePoints, null);
  // Without another score, a "Won" column of ones and noughts counts games after all.
  if (!has('score') && !has('game') && !has('my_games'))
    recast(
      all('won').filter(c => c.hasNumbers),
      'my_games',
    );

  if (has('day') && has('month') && has('year')) recast(all('date'), null);
  else if (!has('date') && !has('month')) recast(all('day'), 'date');
  if (has('date')) recast([...all('day'), ...all('month')], null);

  for (const role of new Set(columns.map(column => column.role))) {
    if (!role || REPEATABLE_ROLES.includes(role)) continue;
    const [best, ...rest] = all(role).sort(
      (a, b) => a.isEmpty - b.isEmpty || (a.rank ?? Infinity) - (b.rank ?? Infinity),
    );
    for (const column of rest) {
      // The same heading twice, as in two tables side by side, is left for the player to settle.
      if (column.word === best.word && ['date', 'opponent'].includes(role)) continue;
      const isCity = role === 'venue' && VENUE_OR_CITY.includes(column.word) && !has('city');
      column.role = isCity ? 'city' : null;
    }
  }
  if (has('my_games') !== has('their_games') && has('score')) {
    recast([...all('my_games'), ...all('their_games')], null);
  }
  const opponents = new Set(has('player') || isClubSheet ? [] : all('opponent')[0]?.samples);
  const isAmongOpponents = ({ samples }) =>
    samples.filter(name => opponents.has(name)).length > samples.length / 4;
  recast(strangers.filter(isAmongOpponents), 'opponent');
  // Beside a name and no city, a country is the opponent's.
  if (!has('city')) recast(all('country'), null);
};

/** The role of each column, or null where it is of no use. */
export const recogniseColumns = (headings, rows, outcomeWords) => {
  // The app's own export says what it means, even where an opponent is called 007.
  const named = headings.map(heading => meaningOf(heading)?.role ?? null);
  if (named.includes('declined_by')) return named;

  const columns = headings
    .map((heading, index) => describe(heading, samplesOf(rows, index, SAMPLE_SIZE), outcomeWords))
    .map(column => ({ ...column, role: ownRole(column) }));
  reconcile(columns);
  return columns.map(({ role }) => role);
};
