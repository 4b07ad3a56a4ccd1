// Twins are two matches of one pair on one day, recorded by opposite sides. A pair of them is an
// open question until one is gone, both are validated, or a player has said that they played twice.

import { createSelector } from '@reduxjs/toolkit';

import { isDeclinedBy, rivalKey } from '../../../../rules/matches';
import { selectPlayerId } from '../session/sessionSlice';
import { selectTimeline } from './timeline';

/** Other undeclined matches between the same two people on the same day. */
export const sameDayMatches = (matches, entry, me) =>
  matches.filter(
    match =>
      match.played_on === entry.played_on &&
      match.id !== entry.id &&
      !match.declined &&
      rivalKey(match, me) === rivalKey(entry, me),
  );

/** A match's result as the other player would have recorded it. */
export const mirrored = match => ({
  ...match,
  recorder_games: match.opponent_games,
  opponent_games: match.recorder_games,
});

const isValidated = match => match.status === 'approved';

/** True where either player has said that these are two matches. */
export const areDistinct = (a, b) =>
  a.distinct_from.includes(b.id) || b.distinct_from.includes(a.id);

/** Tells the server that a match is none of these validated ones. It refuses for any other. */
export const rematchOf = validated =>
  validated.length > 0 ? { rematch: true, distinct_from: validated.map(({ id }) => id) } : {};

/** True once a pair has become one validated match. `find(id)` gives a match as it now stands. */
export const countsOnce = (pair, find) => {
  const [own, theirs] = [find(pair.own.id), find(pair.theirs.id)];
  const left = [own, !theirs?.declined && theirs].filter(Boolean);
  return left.length === 1 && isValidated(left[0]);
};

/** `{ own, theirs }`, two lists, for each day and rival with twins that are not all validated. */
const selectTwinDays = createSelector([selectTimeline, selectPlayerId], (matches, me) => {
  const counts = match => match.opponent_id && !isDeclinedBy(match, me);
  const unsettledDays = new Set();
  for (const match of matches) {
    if (!isValidated(match) && counts(match)) unsettledDays.add(match.played_on);
  }

  const days = new Map();
  for (const match of matches) {
    if (!unsettledDays.has(match.played_on) || !counts(match)) continue;
    const key = match.played_on + rivalKey(match, me);
    if (!days.has(key)) days.set(key, { own: [], theirs: [] });
    days.get(key)[match.recorder_id === me ? 'own' : 'theirs'].push(match);
  }
  return [...days.values()].filter(({ own, theirs }) => own.length > 0 && theirs.length > 0);
});

/** For each match of such a day, all of its twins, whether or not a question is open. */
export const selectAllTwins = createSelector([selectTwinDays], days => {
  const twins = new Map();
  for (const { own, theirs } of days) {
    for (const { id } of own) twins.set(id, theirs);
    for (const { id } of theirs) twins.set(id, own);
  }
  return twins;
});

const isOpen = (a, b) => !(isValidated(a) && isValidated(b)) && !areDistinct(a, b);

/** Pairs off the twins whose scores agree, each at most once. */
const pairByScore = day => {
  const unpaired = new Map();
  for (const own of day.own) {
    const key = `${own.opponent_games}${own.recorder_games}${isValidated(own)}`;
    if (!unpaired.has(key)) unpaired.set(key, []);
    unpaired.get(key).push(own);
  }

  const pairs = new Map();
  // Two unvalidated twins go together first, as a validated one may have had its copy already.
  for (const [ownValidated, theirsValidated] of [
    [false, false],
    [true, false],
    [false, true],
  ]) {
    for (const theirs of day.theirs) {
      if (isValidated(theirs) !== theirsValidated || pairs.has(theirs)) continue;
      const alike = unpaired.get(`${theirs.recorder_games}${theirs.opponent_games}${ownValidated}`);
      const index = alike?.findLastIndex(own => isOpen(own, theirs)) ?? -1;
      if (index >= 0) pairs.set(theirs, { own: alike.splice(index, 1)[0], theirs, alike: true });
    }
  }
  return [...pairs.values()];
};

/** For each unvalidated match with an open question, the pair `{ own, theirs, alike }` to ask about. */
export const selectTwinQuestions = createSelector([selectTwinDays], days => {
  const questions = new Map();
  const needsOne = match => !isValidated(match) && !questions.has(match.id);
  const ask = pair => {
    if (!pair.own || !pair.theirs) return;
    for (const match of [pair.own, pair.theirs].filter(needsOne)) questions.set(match.id, pair);
  };

  for (const day of days) {
    pairByScore(day).forEach(ask);
    for (const theirs of day.theirs.filter(needsOne)) {
      ask({ own: day.own.find(own => isOpen(own, theirs)), theirs });
    }
    for (const own of day.own.filter(needsOne)) {
      ask({ own, theirs: day.theirs.find(theirs => isOpen(own, theirs)) });
    }
  }
  return questions;
});

/** Each open question once, newest first. */
export const selectTwinPairs = createSelector([selectTwinQuestions], questions => [
  ...new Set(questions.values()),
]);

/** For each unvalidated match with an open question, the id of its twin. */
export const selectTwins = createSelector(
  [selectTwinQuestions],
  questions =>
    new Map(
      [...questions].map(([id, { own, theirs }]) => [id, id === own.id ? theirs.id : own.id]),
    ),
);
