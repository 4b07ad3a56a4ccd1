// What each column holds, from its heading and its cells. The heading alone is not enough: "Against"
// is a name in one sheet and a count of games in the next, and "Result" is W or 3-1.

import { attempt } from './problem.js';
import { reconcileRoles } from './reconcile.js';
import { areTicks, readYesOrNo } from './results.js';
import { areFinishedGames, readScoreCell } from './scores.js';
import { meaningOf } from './words.js';

const SAMPLE_SIZE = 200;
const GAME_HEADING =
  /^(g|s|game|set|satz|jeu|juego)? ?[1-5]$|^[1-5](st|nd|rd|th|\.)? ?(game|set|satz)$/i;
const POINTS_HEADING =
  /^(g|game|set) ?[1-5]\W*((?<mine>me|mine|for)|them|theirs|opp|opponent|against)\W*$/i;
const OPPONENT_FIRST = /[([]\s*(them|their|opp|against|lost)/i;
const WON = ['won', 'win', 'w', 'gewonnen'];
// Over numbers, these are a count, a court's number or a rank.
const ALSO_NUMBERED = ['played', 'court', 'courts', 'place', 'pista', 'cancha'];
const GAMES_OF = {
  player: 'my_games',
  opponent: 'their_games',
  winner: 'winner_games',
  loser: 'loser_games',
};

/** The first cells of a column that hold anything. */
export const samplesOf = (rows, index, count = SAMPLE_SIZE) => {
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
    hasOutcomeWords: mostly(reads, ({ outcome }) => outcome),
    hasOutcomes:
      mostly(reads, ({ outcome }) => outcome) &&
      outcomes.has('loss') &&
      // L alone may be a left-hander.
      (outcomes.has('win') || samples[0].length > 1),
  };
};

const roleUnderResult = ({ hasScores, hasFlags, hasOutcomeWords, hasNumbers, isEmpty }) => {
  if (hasScores) return 'score';
  if (hasFlags && !hasOutcomeWords && !isEmpty) return 'won';
  return hasNumbers ? null : 'result';
};

const roleOfNumbers = ({ heading, role, word }) => {
  const side = POINTS_HEADING.exec(heading);
  if (side) return side.groups.mine ? 'my_points' : 'their_points';
  if (role === 'score' && OPPONENT_FIRST.test(heading)) return 'their_games';
  return ALSO_NUMBERED.includes(word) ? null : (GAMES_OF[role] ?? role ?? null);
};

/** The role that a column would have if it stood alone. */
const ownRole = column => {
  const { heading, role, word, samples, hasFlags } = column;
  if (WON.includes(word) && !column.isEmpty && (hasFlags || areTicks(samples))) return 'won';
  if (role === 'result') return roleUnderResult(column);
  if (column.hasNumbers) return roleOfNumbers(column);
  if (GAME_HEADING.test(heading)) return 'game';
  if (role === 'score') return OPPONENT_FIRST.test(heading) ? 'reversed_score' : 'score';
  // Missing a column of W and L would turn every "L, 3-1" into a win.
  if (column.hasOutcomes) return column.hasScores ? 'score' : 'result';
  // "Home" over yes and no, or over nothing, names no player.
  return role === 'player' && hasFlags ? null : (role ?? null);
};

/** The role of each column, or null where it is of no use. */
export const recogniseColumns = (headings, rows, outcomeWords) => {
  // The app's own export says what it means, even where an opponent is called 007.
  const named = headings.map(heading => meaningOf(heading)?.role ?? null);
  if (named.includes('declined_by')) return named;

  const columns = headings
    .map((heading, index) => describe(heading, samplesOf(rows, index), outcomeWords))
    .map(column => ({ ...column, role: ownRole(column) }));
  reconcileRoles(columns);
  return columns.map(({ role }) => role);
};
