// Whether two venues' names mean one place: loosely, for a warning, and strictly, for a correction.

import { isExactName, spellingsOf } from './search.js';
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

/** A text as it is compared below: its one or two spellings. */
const spelt = text => [...new Set(spellingsOf(text))];

/** Whether two texts are the same but for a typo. A different number is never one. */
const isAlike = (one, other, mostSlips = 2) =>
  one.some(a =>
    other.some(b => {
      const slips = Math.min(mostSlips, slipsAllowedIn(Math.max(a.length, b.length)));
      return isWithinSlips(a, b, slips) && digitsOf(a) === digitsOf(b);
    }),
  );

const phraseOf = text => ({
  whole: spelt(text),
  words: wordsOf(text)
    .filter(word => !FILLERS.has(word))
    .map(word => spelt(SHORT_FORMS.get(word) ?? word)),
});

const isGeneric = ([key]) =>
  GENERIC_WORDS.some(generic => isWithinSlips(key, generic, generic.length > 5 ? 1 : 0));

const isAmong = words => word => words.some(other => isAlike(word, other));

const notAmong = (words, others) => words.filter(word => !isAmong(others)(word));

const runTogether = words => [words.map(([key]) => key).join('')];

/** Whether one list of words holds all of the other, perhaps run together. */
const overlaps = (a, b) =>
  a.length > 0 &&
  b.length > 0 &&
  (a.every(isAmong(b)) || b.every(isAmong(a)) || isAlike(runTogether(a), runTogether(b), 1));

const isMuchTheSame = (a, b) => isAlike(a.whole, b.whole, 1) || overlaps(a.words, b.words);

const tellingIn = (name, city) => notAmong(name.words, city.words).filter(word => !isGeneric(word));

/** The words that tell a venue from the others of its city. */
export const tellingWords = ({ name, city }) =>
  tellingIn(phraseOf(name), phraseOf(city)).map(([key]) => key);

/**
 * Those of `others` that may be this venue, the same name first. The country is not compared, since a
 * visitor often leaves it as their own.
 */
export const similarAmong = (others, venue) => {
  const [name, city] = [venue.name, venue.city].map(phraseOf);
  const telling = tellingIn(name, city);

  const isSimilar = otherName => {
    const otherTelling = tellingIn(otherName, city);
    // "Leeds Squash Club" is "Leeds Squash & Racketball Club", but not "Leeds Leisure Centre".
    if (telling.length + otherTelling.length === 0) return isMuchTheSame(name, otherName);
    return isAlike(name.whole, otherName.whole, 1) || overlaps(telling, otherTelling);
  };

  const similar = others.filter(
    other =>
      other.id !== venue.id &&
      isMuchTheSame(city, phraseOf(other.city)) &&
      isSimilar(phraseOf(other.name)),
  );
  return [
    ...new Set([...similar.filter(other => isExactName(other.name, venue.name)), ...similar]),
  ];
};

/** Whether a new name only mends typos, and either adds or drops words such as "Squash Club". */
export const isRespelling = (before, after) => {
  const [old, fresh] = [before, after].map(phraseOf);
  if (isAlike(old.whole, fresh.whole, 1)) return true;
  const [dropped, added] = [notAmong(old.words, fresh.words), notAmong(fresh.words, old.words)];
  return (
    dropped.length < old.words.length &&
    (dropped.length === 0 || added.length === 0) &&
    [...dropped, ...added].every(isGeneric)
  );
};
