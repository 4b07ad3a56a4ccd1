// Control characters, and the marks that would reorder the text around a name.
const UNPRINTABLE = /[^\P{Cc}\n]|[\u202A-\u202E\u2066-\u2069]/gu;
const UNSPOKEN = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;
const WORD = /[\p{L}\p{N}]+/gu;

// Letters that pass for a Latin one, though Unicode does not count them as that one with an accent.
const LOOK_ALIKES = {
  a: 'аα',
  c: 'с',
  d: 'đð',
  e: 'еε',
  i: 'ıі',
  l: 'ł',
  o: 'øоο',
  p: 'рρ',
  ss: 'ß',
  y: 'у',
};
const PLAIN_LETTER = new Map(
  Object.entries(LOOK_ALIKES).flatMap(([plain, others]) => [...others].map(one => [one, plain])),
);

/** Text as it is stored and shown, with its line breaks. */
export const tidyParagraphs = text =>
  text.replace(/\t/g, ' ').replace(UNPRINTABLE, '').normalize('NFC').trim();

/** Text as it is stored and shown, on one line. */
export const tidyLine = text => tidyParagraphs(text).replace(/\s+/g, ' ');

/** The runs of letters and digits in a text, in lower case. */
export const wordsOf = text =>
  text.normalize('NFKC').toLowerCase().replace(UNSPOKEN, '').match(WORD) ?? [];

/** Rewrites each letter outside ASCII as `spell(letter)`. */
export const respell = (text, spell) => text.replace(/[\u0080-\u{10FFFF}]/gu, spell);

/** A text without case, accents, spaces or punctuation: what is left of it at a glance. */
export const fold = text =>
  respell(
    wordsOf(text).join('').normalize('NFD').replace(UNSPOKEN, ''),
    letter => PLAIN_LETTER.get(letter) ?? letter,
  );

/** Counts as a person would, where `length` counts many emoji and rarer letters twice. */
export const characterCount = text => Array.from(text).length;
