import { monthOf, shiftMonth } from './dates.js';
import { isDeclinedBy, rivalKey, rivalOf, roleOf, scoreFor } from './matches.js';

const emptyRecord = () => ({ played: 0, wins: 0, losses: 0, draws: 0, gamesWon: 0, gamesLost: 0 });

const addMatch = (record, match, playerId) => {
  const { mine, theirs, outcome } = scoreFor(roleOf(match, playerId), match);
  record.played += 1;
  record.gamesWon += mine;
  record.gamesLost += theirs;
  if (outcome === 'win') record.wins += 1;
  else if (outcome === 'loss') record.losses += 1;
  else record.draws += 1;
};

const counted = (matches, playerId, { approvedOnly = false } = {}) =>
  matches.filter(match =>
    approvedOnly ? match.status === 'approved' : !isDeclinedBy(match, playerId),
  );

export const totalsOf = (matches, playerId, options) => {
  const totals = emptyRecord();
  for (const match of counted(matches, playerId, options)) addMatch(totals, match, playerId);
  const winPercentage = totals.played ? Math.round((totals.wins * 100) / totals.played) : null;
  return { ...totals, winPercentage };
};

/** A player's totals, matches per month, and head-to-head rows with the most played first. */
export const statisticsOf = (matches, playerId, options) => {
  const perMonth = new Map();
  const perRival = new Map();

  for (const match of counted(matches, playerId, options)) {
    const month = monthOf(match.played_on);
    perMonth.set(month, (perMonth.get(month) ?? 0) + 1);
    const key = rivalKey(match, playerId);
    if (!perRival.has(key)) {
      perRival.set(key, { key, rival: rivalOf(match, playerId), ...emptyRecord() });
    }
    addMatch(perRival.get(key), match, playerId);
  }

  const months = [...perMonth.keys()].sort();
  return {
    ...totalsOf(matches, playerId, options),
    perMonth,
    firstMonth: months[0] ?? null,
    lastMonth: months.at(-1) ?? null,
    headToHead: [...perRival.values()].sort((a, b) => b.played - a.played),
  };
};

/** The twelve months that end with `lastMonth`, oldest first, the empty ones included. */
export const twelveMonths = (perMonth, lastMonth) =>
  Array.from({ length: 12 }, (_, index) => {
    const month = shiftMonth(lastMonth, index - 11);
    return { month, matches: perMonth.get(month) ?? 0 };
  });
