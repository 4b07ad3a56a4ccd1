// A row may tell its result several times over: as games, as points, as W or L, by naming the
// winner. They must all agree.

import { isValidScore, MAX_GAMES, outcomeOf } from '../../../../../rules/score.js';
import { fold } from '../../../../../rules/text.js';
import { Problem, quoted } from './problem.js';
import {
  areFinishedGames,
  gamesFromPoints,
  isTally,
  readGameCount,
  readScoreCell,
} from './scores.js';

const ROLES = [
  ...['result', 'won', 'score', 'reversed_score', 'game'],
  ...['my_games', 'their_games', 'winner_games', 'loser_games', 'my_points', 'their_points'],
];

const YES = /^(y|yes|true|1|w|won|win|j|ja|wahr|oui|vrai|si|sim|verdadero)$/;
const NO = /^(|n|no|false|0|l|lost|loss|draw|nein|falsch|nee|non|faux|nao|falso)$/;
const TICK = /[✓✔✅+]/u;

/** True or false for a cell under "Won?", and undefined where it is neither. */
export const readYesOrNo = text => {
  if (TICK.test(text) || YES.test(fold(text))) return true;
  return NO.test(fold(text)) ? false : undefined;
};

/** Whether a column marks only the wins. Beside any other mark, an x may well be a loss. */
export const areTicks = texts => texts.every(readYesOrNo) || texts.every(text => /^x$/i.test(text));

const reversed = pair => pair.toReversed();

const contradiction = (one, other) =>
  new Problem(`${one} contradicts ${other}. Correct whichever is wrong.`);

/** The pair that counts games, which stands alone, or before or after the points of those games. */
const tallyAmong = pairs => {
  const [first, last] = [pairs[0], pairs.at(-1)];
  if (pairs.length < 2) return areFinishedGames(pairs) ? undefined : first;
  if (isTally(first)) return first;
  // After points, 2-0 may also be a game that was cut short.
  return isTally(last) && last[0] + last[1] === pairs.length - 1 ? last : undefined;
};

/** Each count of games that the cells hold, as [first, second]. */
const countsIn = (scoreCells, gameCells) => {
  const isPlayed = ([first, second]) => first + second > 0;
  const counts = [];
  const points = [];
  for (const { pairs } of scoreCells) {
    const tally = tallyAmong(pairs);
    const games = pairs.filter(pair => pair !== tally && isPlayed(pair));
    if (tally) counts.push(tally);
    if (games.length > 1) counts.push(gamesFromPoints(games));
    else points.push(...games);
  }
  points.push(...gameCells.flatMap(({ pairs }) => pairs).filter(isPlayed));
  return points.length > 0 ? [...counts, gamesFromPoints(points)] : counts;
};

const requireValid = ([first, second]) => {
  if (isValidScore(first, second)) return;
  throw new Problem(
    Math.max(first, second) > MAX_GAMES
      ? `${first}-${second} gives a side more than three games. Correct it, or split it into several matches.`
      : `${first}-${second} is not a score that can be recorded. Correct it, or leave this match out.`,
  );
};

/**
 * Returns `(row, namedOutcome) => [first, second]`, the games of the row's first and second side.
 * `namedOutcome` is the first side's, where the row names a winner.
 */
export const createResultReader = ({ has, cell, cells, oncePer, samples, outcomeWords }) => {
  // Among ticks, an empty cell is a loss. Among yes and no, it says nothing.
  const hasTicks = areTicks(samples('won'));
  const readCells = (row, role) =>
    cells(row, role)
      .filter(Boolean)
      .map(text => readScoreCell(text, outcomeWords));

  const fromColumns = (row, ...roles) => {
    const texts = roles.map(role => cell(row, role));
    return roles.every(has) && texts.some(Boolean) ? [texts.map(readGameCount)] : [];
  };

  const fromPointColumns = row => {
    const [mine, theirs] = ['my_points', 'their_points'].map(role => cells(row, role));
    const games = mine.map((points, game) => `${points}-${theirs[game]}`);
    return readScoreCell(games.filter(game => /\w/.test(game)).join(', '), outcomeWords);
  };

  const outcomeFromWon = (row, [first, second]) => {
    const text = cell(row, 'won');
    if (!text && !hasTicks) return undefined;
    const hasWon = (hasTicks && /^x$/i.test(text)) || readYesOrNo(text);
    if (hasWon === undefined)
      throw new Problem(`${quoted(text)} does not say who won. Write yes or no.`);
    if (hasWon) return 'win';
    return first === second ? 'draw' : 'loss';
  };

  return oncePer(ROLES, (row, namedOutcome) => {
    const scoreCells = [
      ...readCells(row, 'result'),
      ...readCells(row, 'score'),
      ...readCells(row, 'reversed_score').map(read => ({
        ...read,
        pairs: read.pairs.map(reversed),
      })),
    ];
    const bySide = fromColumns(row, 'my_games', 'their_games');
    const byWinner = fromColumns(row, 'winner_games', 'loser_games');
    const written = [
      ...countsIn(scoreCells, [...readCells(row, 'game'), fromPointColumns(row)]),
      ...byWinner,
    ];
    const [anyCount] = [...bySide, ...written];
    if (!anyCount) throw new Problem('There is no score. Add the games, like 3-1.');

    const [outcome, otherOutcome] = new Set(
      [
        namedOutcome,
        has('won') && outcomeFromWon(row, anyCount),
        ...scoreCells.map(read => read.outcome),
      ].filter(Boolean),
    );
    if (otherOutcome)
      throw contradiction(`A ${outcome} in one column`, `a ${otherOutcome} in another`);
    if (byWinner.some(([won, lost]) => won !== lost) && !outcome && !has('loser'))
      throw new Problem('The row does not say who won. Add W or L.');

    // Many players write the winner's games first, also when they lost.
    const asFirstSide = pair => (outcome === 'loss' && pair[0] > pair[1] ? reversed(pair) : pair);
    const [games, ...others] = [...bySide, ...written.map(asFirstSide)];
    const differing = others.find(pair => pair.join() !== games.join());
    if (differing)
      throw contradiction(
        `The score ${games.join('-')}`,
        `the ${differing.join('-')} that the row also gives`,
      );
    requireValid(games);
    if (outcome && outcome !== outcomeOf(...games)) {
      const result =
        namedOutcome && outcome !== 'draw' ? 'The winner' : `The result, a ${outcome},`;
      throw contradiction(result, `the score ${games.join('-')}`);
    }
    return games;
  });
};
