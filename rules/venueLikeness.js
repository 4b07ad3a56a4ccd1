// Whether two venues' names mean one place: loosely, for a warning, and strictly, for a correction.

import { searchKey, spellingsOf } from './search.js';
import { wordsOf } from './text.js';

const FILLERS = new Set('the and of at in de del la le les el der die das und s'.split(' '));

// They say what kind of place it is, and not which.
const GENERIC_WORDS =
  `academy arena association badminton center centre centro city club clube college
  community complex country court courts cricket fitness golf grammar gym hall health high hockey hotel
  klub klubb lawn leisure limited ltd padel racketball rackets racquet racquetball racquets recreation
  rugby sc school social spa sport sports src squash tennis university verein zentrum`.split(/\s+/);

const SHORT_FORMS = new Map([['saint', 'st']]);

/** Whether `count` slips (a letter wrong, missing, extra or swapped) can turn one into the other. */
const isWithinSlips = (a, b, count) => {
  if (a === b) return true;
  if (count === 0 || Math.abs(a.length - b.length) > count) return false;
  let at = 0;
  while (a[at] === b[at]) at += 1;
  const skipping = (ofA, ofB) => isWithinSlips(a.slice(at + ofA), b.slice(at + ofB), count - 1);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
  return skipping(1, 1) || skipping(1, 0) || skipping(0, 1) || (isSwap && skipping(2, 2));
};

const digitsOf = key => key.replace(/\D/g, '');

const slipsAllowedIn = length => {
  if (length < 4) return 0;
  return length < 10 ? 1 : 2;
};

/** Whether two texts are the same but for a typo. A different number is never one. */
const isAlike = (one, other, mostSlips = 2) =>
  spellingsOf(one).some(a =>
    spellingsOf(other).some(b => {
      const slips = Math.min(mostSlips, slipsAllowedIn(Math.max(a.length, b.length)));
      return digitsOf(a) === digitsOf(b) && isWithinSlips(a, b, slips);
    }),
  );

const meaningfulWords = text =>
  wordsOf(text)
    .filter(word => !FILLERS.has(word))
    .map(word => SHORT_FORMS.get(word) ?? word);

const isGeneric = word => {
  const key = searchKey(word);
  return GENERIC_WORDS.some(generic => isWithinSlips(key, generic, generic.length > 5 ? 1 : 0));
};

const notAmong = (words, others) =>
  words.filter(word => !others.some(other => isAlike(word, other)));

/** Whether one list of words holds all of the other, perhaps run together. */
const overlaps = (a, b) =>
  a.length > 0 &&
  b.length > 0 &&
  (notAmong(a, b).length === 0 ||
    notAmong(b, a).length === 0 ||
    isAlike(a.join(''), b.join(''), 1));

/** The words that tell a venue from the others of its city. */
export const tellingWords = ({ name, city }) =>
  notAmong(meaningfulWords(name), meaningfulWords(city)).filter(word => !isGeneric(word));

const isSameCity = (a, b) => isAlike(a, b, 1) || overlaps(meaningfulWords(a), meaningfulWords(b));

const isSimilar = (a, b) => {
  if (!isSameCity(a.city, b.city)) return false;
  if (isAlike(a.name, b.name, 1)) return true;
  const telling = [a, b].map(tellingWords);
  if (telling.some(words => words.length > 0)) return overlaps(...telling);
  // "Leeds Squash Club" is "Leeds Squash & Racketball Club", but not "Leeds Leisure Centre".
  return overlaps(meaningfulWords(a.name), meaningfulWords(b.name));
};

/**
 * Those of `others` that may be this venue, the same name first. The country is not compared, since a
 * visitor often leaves it as their own.
 */
export const similarAmong = (others, venue) => {
  const similar = others.filter(other => other.id !== venue.id && isSimilar(venue, other));
  return [...new Set([...similar.filter(({ name }) => isAlike(name, venue.name, 0)), ...similar])];
};

/** Whether a new name only mends typos, and either adds or drops words such as "Squash Club". */
export const isRespelling = (before, after) => {
  if (isAlike(before, after, 1)) return true;
  const [old, fresh] = [before, after].map(meaningfulWords);
  const [dropped, added] = [notAmong(old, fresh), notAmong(fresh, old)];
  return (
    dropped.length < old.length &&
    (dropped.length === 0 || added.length === 0) &&
    [...dropped, ...added].every(isGeneric)
  );
};
