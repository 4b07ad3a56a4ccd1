import { transliterate } from 'transliteration';

// Control characters, and the marks that would reorder the text around a name.
const UNPRINTABLE = /[^\P{Cc}\n]|[\u202A-\u202E\u2066-\u2069]/gu;
const NOT_SEARCHABLE = /[^\p{L}\p{N}]|\p{Default_Ignorable_Code_Point}/gu;
const NOT_ASCII = /[\u0080-\u{10FFFF}]/gu;

/** Text as it is stored and shown, with its line breaks. */
export const tidyParagraphs = text =>
  text.replace(/\t/g, ' ').replace(UNPRINTABLE, '').normalize('NFC').trim();

/** Text as it is stored and shown, on one line. */
export const tidyLine = text => tidyParagraphs(text).replace(/\s+/g, ' ');

/**
 * The key by which names are searched and compared: no case, accents, spaces or punctuation.
 * A letter with no Latin spelling stands for itself, so that every script can be found.
 */
export const fold = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(NOT_SEARCHABLE, '')
    .replace(NOT_ASCII, letter => transliterate(letter) || letter)
    .toLowerCase()
    .replace(NOT_SEARCHABLE, '');

/** Counts as a person would, where `length` counts many emoji and rarer letters twice. */
export const characterCount = text => Array.from(text).length;
