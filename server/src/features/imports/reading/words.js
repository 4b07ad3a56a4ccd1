import { fold } from '../../../../../rules/text.js';
import { LANGUAGES } from './languages.js';

const MAX_HEADING_LENGTH = 80;
const IN_BRACKETS = /\(.*\)|\[.*\]/;

const wordsIn = list => list.split(', ').map(fold);

const HEADINGS = new Map();
for (const [language, { headings }] of Object.entries(LANGUAGES)) {
  for (const [role, list] of Object.entries(headings)) {
    for (const word of wordsIn(list)) {
      if (!HEADINGS.has(word))
        HEADINGS.set(word, { word, role, rank: HEADINGS.size, languages: [] });
      HEADINGS.get(word).languages.push(language);
    }
  }
}

/** What a heading usually means, as `{ word, role, rank }`, or nothing. */
export const meaningOf = heading =>
  heading && heading.length <= MAX_HEADING_LENGTH
    ? (HEADINGS.get(fold(heading)) ?? HEADINGS.get(fold(heading.replace(IN_BRACKETS, ''))))
    : undefined;

const outcomesIn = language =>
  ['win', 'loss', 'draw'].flatMap(outcome =>
    wordsIn(LANGUAGES[language][outcome]).map(word => [word, outcome]),
  );

const WHOLE_WORDS = Object.keys(LANGUAGES)
  .flatMap(outcomesIn)
  .filter(([word]) => word.length > 1);

/**
 * The outcome that each word stands for under these headings. A letter depends on their language:
 * D is a draw in English and a defeat in French. Every language borrows English headings.
 */
export const outcomeWordsFor = headings => {
  const spoken = headings.flatMap(heading => meaningOf(heading)?.languages ?? []);
  const count = language => spoken.filter(each => each === language).length;
  const [language = 'en'] = spoken
    .filter(each => each !== 'en')
    .sort((a, b) => count(b) - count(a));
  return new Map([...WHOLE_WORDS, ...outcomesIn('en'), ...outcomesIn(language)]);
};
