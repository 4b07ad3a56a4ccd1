// Puts a date from a spreadsheet into the words that the form's date reader knows.

/* global Intl */

import { LANGUAGES } from './languages.js';

const LOCALES = [...Object.keys(LANGUAGES), 'da', 'nb', 'de-AT', 'ar-EG', 'tr'];
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const ROMAN_MONTHS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
const FILLERS = 'de del le er den feira r г o 年 月 日 년 월 일'.split(' ');

const WORD = /[\p{L}\p{M}]+/gu;
const TIME =
  /(?:t|,? (?:at )?)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]\.?m\.?|uhr)? ?(?:z|utc|gmt)?(?:[+-]\d\d:?(?:\d\d)?)?$/;

const namesOf = (type, dates) =>
  LOCALES.flatMap(locale =>
    ['long', 'short'].flatMap(length =>
      // Some languages spell a month in another way once it follows a day.
      [{}, { day: 'numeric' }].flatMap(beside => {
        const format = new Intl.DateTimeFormat(locale, { [type]: length, ...beside });
        return dates.map((date, index) => {
          const { value } = format.formatToParts(date).find(part => part.type === type);
          return [value.toLowerCase().match(WORD)?.[0], index];
        });
      }),
    ),
  );

const buildDictionary = () => {
  const months = MONTHS.map((_, month) => new Date(2001, month, 15));
  const week = Array.from({ length: 7 }, (_, day) => new Date(2001, 0, 1 + day));
  const weekdays = namesOf('weekday', week).map(([word]) => word);
  return {
    fillers: new Set([...weekdays, ...FILLERS]),
    months: new Map([
      ...namesOf('month', months).filter(([word]) => !FILLERS.includes(word)),
      ...ROMAN_MONTHS.map((numeral, month) => [numeral, month]),
      // Excel's German spelling.
      ['mrz', 2],
    ]),
  };
};

// Building it takes longer than reading a file whose dates need none.
let dictionary;

export const inEnglish = text => {
  const plain = text.normalize('NFKC').toLowerCase().replace(TIME, '');
  const words = plain.match(WORD) ?? [];
  if (words.every(word => MONTHS.includes(word))) return plain;

  const { months, fillers } = (dictionary ??= buildDictionary());
  // "mar" is also Tuesday, which would come first.
  const month = words.findLast(word => months.has(word));
  const monthAt = plain.lastIndexOf(month);
  return plain.replace(WORD, (word, at) => {
    if (word === month && at === monthAt) return MONTHS[months.get(word)];
    return fillers.has(word) ? ' ' : word;
  });
};

export const namesMonth = text =>
  (inEnglish(text).match(WORD) ?? []).some(word => MONTHS.includes(word));
