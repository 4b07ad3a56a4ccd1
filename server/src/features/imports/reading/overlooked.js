import { samplesOf } from './columns.js';
import { attempt } from './problem.js';
import { readYesOrNo } from './results.js';
import { readScoreCell } from './scores.js';
import { meaningOf } from './words.js';

const SAYS_WHO_WON = ['result', 'won', 'winner', 'my_games'];

/**
 * Where no score is ever a loss, they may all be the winner's. This finds the unused column that
 * could then say who won, by its index, or gives -1.
 */
export const overlookedResult = ({ headings, roles, rows, outcomeWords }) => {
  const samples = role => samplesOf(rows, roles.indexOf(role));
  const isLoss = ({ outcome, pairs = [] }) =>
    outcome === 'loss' ||
    pairs.filter(([first, second]) => first < second).length > pairs.length / 2;
  if (!roles.includes('score') || roles.some(role => SAYS_WHO_WON.includes(role))) return -1;
  if (samples('score').some(text => isLoss(attempt(() => readScoreCell(text, outcomeWords)))))
    return -1;

  const opponentAt = roles.indexOf('opponent');
  return roles.findIndex((role, index) => {
    const values = samplesOf(rows, index);
    if (role || values.length === 0) return false;
    const answers = new Set(values.map(readYesOrNo));
    return (
      SAYS_WHO_WON.includes(meaningOf(headings[index])?.role) ||
      (answers.has(true) && answers.has(false) && !answers.has(undefined)) ||
      rows.some(({ cells }) => cells[index] && cells[index] === cells[opponentAt])
    );
  });
};
