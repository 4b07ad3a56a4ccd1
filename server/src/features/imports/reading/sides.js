// Who played in a row, and which of them is the importer. A personal sheet names only the opponent.
// A club's names two players, or a winner and a loser.

import { guestKey } from '../../../../../rules/guests.js';
import { fold, wordsOf } from '../../../../../rules/text.js';
import { invalid } from '../../../http/refusal.js';
import { memoize } from '../memoize.js';
import { readName } from './names.js';
import { Problem, quoted } from './problem.js';

const MAX_PLAYERS_OFFERED = 2000;
// In fewer rows than this, one member of a club can be in them all by chance.
const ROWS_OF_A_CAREER = 5;
const MYSELF = /^(me|i|myself|self|ich|moi|yo|ik)$/;
const THE_OTHER = /^(them|him|her|he|she|they|opp|opponent)$/;

/** "Archer, Ann" and "ann archer" give the same words. */
const partsOf = name => wordsOf(name).map(fold).sort();

const isShortFor = (short, full) => {
  const words = partsOf(full);
  return partsOf(short).every(word => words.includes(word));
};

/** Returns `row => { first, second, winner }`. A personal sheet has no `first`. */
export const createSidesReader = ({ has, cell }) => {
  const readPerson = memoize(text => readName(text, has('declined_by')));
  const person = (row, role) => (has(role) ? readPerson(cell(row, role)) : undefined);

  if (has('winner') && has('loser') && !(has('player') && has('opponent'))) {
    return row => ({
      first: person(row, 'winner'),
      second: person(row, 'loser'),
      isWinnerFirst: true,
    });
  }
  return row => ({
    first: person(row, 'player'),
    second: readPerson(`${cell(row, 'first_name')} ${cell(row, 'opponent')}`),
    winner: person(row, 'winner'),
  });
};

const countPlayers = people => {
  const players = new Map();
  for (const { key, name, problem } of people) {
    if (problem && !MYSELF.test(key)) continue;
    if (!players.has(key)) players.set(key, { key, name, matches: 0 });
    players.get(key).matches += 1;
  }
  return [...players.values()].sort((a, b) => b.matches - a.matches);
};

const findPlayer = (players, name) => {
  const [key, words] = [guestKey(name), partsOf(name).join()];
  const exact = players.find(player => player.key === key);
  const alike = exact ? [exact] : players.filter(player => partsOf(player.name).join() === words);
  return alike.length === 1 ? alike[0] : undefined;
};

/** The one player whom the file shows to be its owner, if there is one. */
const evidentPlayer = (pairs, players, namesake) => {
  const myself = players.find(({ key }) => MYSELF.test(key));
  const whole = pairs.filter(({ first, second }) => first.name && second.name);
  const [ever, alsoEver] = players.filter(({ matches }) => matches >= whole.length);
  if (myself || !ever) return myself;
  if (namesake && [ever, alsoEver].includes(namesake)) return namesake;
  const isAlwaysFirst = whole.every(
    ({ first, isWinnerFirst }) => !isWinnerFirst && first.key === ever.key,
  );
  const isCareer = whole.length >= ROWS_OF_A_CAREER || isAlwaysFirst;
  return isCareer && !alsoEver && !namesake ? ever : undefined;
};

/**
 * Who the importer is among the sides of all rows: `{ me, players }`, where `me` has one player for
 * each spelling of their name. Asks where the file does not say.
 */
export const identifyImporter = (allSides, givenNames, profileName) => {
  const pairs = allSides.filter(({ first }) => first);
  const players = countPlayers(pairs.flatMap(({ first, second }) => [first, second]));
  if (players.length === 0) return { me: [], players };

  const namesake = findPlayer(players, profileName);
  const offered = [...new Set([namesake ?? [], players].flat())]
    .slice(0, MAX_PLAYERS_OFFERED)
    .map(({ name, matches }) => ({ name, matches }));
  const me =
    givenNames.length > 0
      ? givenNames.map(name => findPlayer(players, name))
      : [evidentPlayer(pairs, players, namesake)];
  if (me.every(Boolean)) return { me, players: offered };

  const missing = givenNames[me.indexOf(undefined)];
  const cause = missing
    ? `Nobody in this file is called ${quoted(missing)}.`
    : 'This file names both players of each match.';
  throw invalid('me', `${cause} Say which name is yours.`, { players: offered });
};

/** The first side's outcome, where the row names a winner. `myNames` stand in for a missing side. */
export const namedOutcome = ({ first, second, winner }, outcomeWords, myNames) => {
  if (!winner || !fold(winner.name)) return undefined;
  if (winner.key === first?.key || MYSELF.test(winner.key)) return 'win';
  if (winner.key === second.key || THE_OTHER.test(winner.key)) return 'loss';
  if (outcomeWords.get(fold(winner.name)) === 'draw') return 'draw';
  const hasFirstWon = (first ? [first.name] : myNames).some(name => isShortFor(winner.name, name));
  if (hasFirstWon !== isShortFor(winner.name, second.name)) return hasFirstWon ? 'win' : 'loss';
  throw new Problem(
    `It is not clear which player the winner ${quoted(winner.name)} is. Write the full name${first ? '' : ', or "me"'}.`,
  );
};
