import { formatDaySpan } from '../../utils/daySpan';
import { formatNumber, matchCount } from '../../utils/words';
import { filterPhrase } from '../filters/filterPhrase';

export const OUTCOMES = {
  win: { letter: 'W', word: 'won' },
  loss: { letter: 'L', word: 'lost' },
  draw: { letter: 'D', word: 'drawn' },
};

export const runDates = ({ from, to }) => formatDaySpan(from, to);

/** What Statistics shows, as a few lines to send to somebody. */
export const statisticsText = (statistics, { names, approvedOnly }) => {
  const { played, winPercentage, form, longestRun } = statistics;
  const count = (name, word) => `${formatNumber(statistics[name])} ${word}`;
  const results = [count('wins', 'won'), count('losses', 'lost'), count('draws', 'drawn')];
  return [
    `My squash record${filterPhrase(names)}${approvedOnly ? ' (validated matches only)' : ''}`,
    `${matchCount(played)}: ${results.join(', ')} (${winPercentage}% won)`,
    `Games: ${count('gamesWon', 'won')}, ${count('gamesLost', 'lost')}`,
    `Form, latest last: ${form.map(outcome => OUTCOMES[outcome].letter).join(' ')}`,
    longestRun && `Longest winning run: ${matchCount(longestRun.wins)} (${runDates(longestRun)})`,
  ]
    .filter(Boolean)
    .join('\n');
};
