// What a search finds, on the server and on a phone with no signal: a name in which every typed word
// occurs, in any order and in either of its spellings.
//
// The server stores what `searchKey` and `searchText` return, so changing them needs a migration.
// The transliteration tables are large, so only code that searches imports this module.

import { transliterate } from 'transliteration';

import { respell, wordsOf } from './text.js';

/** Any further words count as part of the last, so they match in the order typed. */
export const MAX_SEARCH_WORDS = 8;

// Arabic and Persian letters that writers use for one another, and the stroke that stretches a word.
const SAME_LETTER = {
  ...Object.fromEntries([...'اأإآٱ'].map(alef => [alef, 'a'])),
  ...{ '\u0629': 'h', '\u0649': 'y', '\u06A9': 'k', '\u0640': '' },
};

// What people write where a keyboard or a passport lacks the letter.
const OTHER_SPELLING = {
  ...{ ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa', đ: 'dj' },
  ...{ ё: 'e', й: 'i', ь: '', ъ: '' },
};

// A letter with no Latin spelling stands for itself, so that every script can be found.
const inLatin = letter =>
  SAME_LETTER[letter] ?? (wordsOf(transliterate(letter)).join('') || letter);

/** A name in Latin letters, without case, accents, spaces or punctuation. Lists sort by it. */
export const searchKey = text => respell(wordsOf(text).join(''), inLatin);

/** A text's key and its other spelling, which may be the same: `['muller', 'mueller']`. */
export const spellingsOf = text => {
  const letters = wordsOf(text).join('');
  return [
    respell(letters, inLatin),
    respell(letters, letter => OTHER_SPELLING[letter] ?? inLatin(letter)),
  ];
};

/** What a search looks through for something with these texts, such as a name and a city. */
export const searchText = texts => [...new Set(texts.flatMap(spellingsOf))].join(' ');

/** The spellings of each word of a query. */
export const searchWords = query => {
  const words = wordsOf(query);
  const last = words.splice(MAX_SEARCH_WORDS - 1).join('');
  return [...words, last]
    .map(spellingsOf)
    .filter(([key]) => key)
    .map(([key, other]) => [key, other || key]);
};

export const isExactName = (name, query) => spellingsOf(query).includes(searchKey(name));

/** The items that a query finds, an exact name first. `textsOf(item)` begins with the name. */
export const filterByQuery = (items, query, textsOf) => {
  const words = searchWords(query);
  if (words.length === 0) return items;
  const found = items.filter(item => {
    const text = searchText(textsOf(item));
    return words.every(spellings => spellings.some(spelling => text.includes(spelling)));
  });
  return [...new Set([...found.filter(item => isExactName(textsOf(item)[0], query)), ...found])];
};
