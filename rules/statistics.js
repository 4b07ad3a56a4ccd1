// Every function here takes matches in the history's order, newest first.

import { monthOf, shiftMonth } from './dates.js';
import { isDeclinedBy, rivalKey, rivalOf, roleOf, scoreFor } from './matches.js';

const FORM_LENGTH = 10;

export const yearOf = day => day.slice(0, 4);

const scoreOf = (match, playerId) => scoreFor(roleOf(match, playerId), match);

const emptyRecord = () => ({ played: 0, wins: 0, losses: 0, draws: 0, gamesWon: 0, gamesLost: 0 });

const addScore = (record, { mine, theirs, outcome }) => {
  record.played += 1;
  record.gamesWon += mine;
  record.gamesLost += theirs;
  if (outcome === 'win') record.wins += 1;
  else if (outcome === 'loss') record.losses += 1;
  else record.draws += 1;
};

export const countedMatches = (matches, playerId, { approvedOnly = false } = {}) =>
  matches.filter(match =>
    approvedOnly ? match.status === 'approved' : !isDeclinedBy(match, playerId),
  );

export const totalsOf = (matches, playerId, options) => {
  const totals = emptyRecord();
  for (const match of countedMatches(matches, playerId, options)) {
    addScore(totals, scoreOf(match, playerId));
  }
  const winPercentage = totals.played ? Math.round((totals.wins * 100) / totals.played) : null;
  return { ...totals, winPercentage };
};

/** The most wins in a row, as `{ wins, from, to }`, or null. Of equal runs it is the latest. */
const longestRunOf = (matches, playerId) => {
  let longest = null;
  let wins = 0;
  matches.forEach((match, index) => {
    wins = scoreOf(match, playerId).outcome === 'win' ? wins + 1 : 0;
    if (wins > (longest?.wins ?? 0)) {
      longest = { wins, from: match.played_on, to: matches[index - wins + 1].played_on };
    }
  });
  return longest;
};

/**
 * A player's totals, matches per month, head-to-head rows with the most played first, `form` (the
 * latest outcomes, oldest first) and `longestRun`.
 */
export const statisticsOf = (matches, playerId, options) => {
  const counted = countedMatches(matches, playerId, options);
  const perMonth = new Map();
  const perRival = new Map();

  for (const match of counted) {
    const month = monthOf(match.played_on);
    perMonth.set(month, (perMonth.get(month) ?? 0) + 1);
    const key = rivalKey(match, playerId);
    if (!perRival.has(key)) {
      perRival.set(key, { key, rival: rivalOf(match, playerId), ...emptyRecord() });
    }
    addScore(perRival.get(key), scoreOf(match, playerId));
  }

  const months = [...perMonth.keys()].sort();
  const latest = counted.slice(0, FORM_LENGTH).reverse();
  return {
    ...totalsOf(counted, playerId),
    perMonth,
    firstMonth: months[0] ?? null,
    lastMonth: months.at(-1) ?? null,
    firstMatch: counted.at(-1) ?? null,
    lastMatch: counted[0] ?? null,
    headToHead: [...perRival.values()].sort((a, b) => b.played - a.played),
    form: latest.map(match => scoreOf(match, playerId).outcome),
    longestRun: longestRunOf(counted, playerId),
  };
};

/** The record of each year from the first match's to the last's, the empty ones included. */
export const yearsOf = (matches, playerId, options) => {
  const counted = countedMatches(matches, playerId, options);
  const years = [];
  for (const match of counted) {
    if (years.length === 0) years.push({ year: yearOf(match.played_on), ...emptyRecord() });
    while (match.played_on < years.at(-1).year) {
      years.push({ year: String(years.at(-1).year - 1), ...emptyRecord() });
    }
    addScore(years.at(-1), scoreOf(match, playerId));
  }
  return years.reverse();
};

/** The twelve months that end with `lastMonth`, oldest first, the empty ones included. */
export const twelveMonths = (perMonth, lastMonth) =>
  Array.from({ length: 12 }, (_, index) => {
    const month = shiftMonth(lastMonth, index - 11);
    return { month, matches: perMonth.get(month) ?? 0 };
  });
