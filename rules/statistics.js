import { monthOf, shiftMonth } from './dates.js';
import { isDeclinedBy, rivalKey, rivalOf, roleOf, scoreFor } from './matches.js';

const TALLY_OF = { win: 'wins', loss: 'losses', draw: 'draws' };

const emptyRecord = () => ({ played: 0, wins: 0, losses: 0, draws: 0, gamesWon: 0, gamesLost: 0 });

const addScore = (record, { mine, theirs, outcome }) => {
  record.played += 1;
  record[TALLY_OF[outcome]] += 1;
  record.gamesWon += mine;
  record.gamesLost += theirs;
};

/** A player's totals, matches per month and head-to-head rows (most played first), in one pass. */
export const statisticsOf = (matches, playerId, { approvedOnly = false } = {}) => {
  const totals = emptyRecord();
  const perMonth = new Map();
  const perRival = new Map();

  for (const match of matches) {
    if (isDeclinedBy(match, playerId) || (approvedOnly && match.status !== 'approved')) continue;
    const score = scoreFor(roleOf(match, playerId), match);
    const month = monthOf(match.played_on);
    const key = rivalKey(match, playerId);
    if (!perRival.has(key)) {
      perRival.set(key, { key, rival: rivalOf(match, playerId), ...emptyRecord() });
    }
    addScore(totals, score);
    addScore(perRival.get(key), score);
    perMonth.set(month, (perMonth.get(month) ?? 0) + 1);
  }

  const months = [...perMonth.keys()].sort();
  return {
    ...totals,
    winPercentage: totals.played ? Math.round((totals.wins * 100) / totals.played) : null,
    perMonth,
    firstMonth: months[0] ?? null,
    lastMonth: months[months.length - 1] ?? null,
    headToHead: [...perRival.values()].sort((a, b) => b.played - a.played),
  };
};

/** The twelve months that end with `lastMonth`, oldest first, the empty ones included. */
export const twelveMonths = (perMonth, lastMonth) =>
  Array.from({ length: 12 }, (_, index) => {
    const month = shiftMonth(lastMonth, index - 11);
    return { month, matches: perMonth.get(month) ?? 0 };
  });
