import { dayFromParts, dayProblem, isRealDay, partsOfDay } from './dates.js';

const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const FILLER = /^(st|nd|rd|th|of|the|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;
// Arabic and Persian digits, whose code points each end in their value.
const EASTERN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
const HINT = 'Type the day, month and year, such as 14 Mar 1985.';

const monthNamed = word => (word.length < 3 ? 0 : MONTHS.findIndex(m => m.startsWith(word)) + 1);

/** Each order in which people write these parts, as [year, month, day, order?]. */
const ordersOf = (numbers, words) => {
  const [a, b, c] = numbers;
  if (words.length === 1 && numbers.length === 2 && monthNamed(words[0])) {
    const month = monthNamed(words[0]);
    return [a.length === 4 ? [a, month, b] : [b, month, a]];
  }
  if (words.length > 0) return [];
  if (numbers.length === 1 && a.length === 8) {
    return [
      ...ordersOf([a.slice(0, 2), a.slice(2, 4), a.slice(4)], []),
      ...ordersOf([a.slice(0, 4), a.slice(4, 6), a.slice(6)], []),
    ].filter(([year]) => /^(19|20)/.test(year));
  }
  if (numbers.length !== 3) return [];
  if (a.length === 4) return [[a, b, c]];
  return [
    [c, b, a, 'dmy'],
    [c, a, b, 'mdy'],
  ];
};

/** "85" is the latest such year that has begun. */
const fullYear = (digits, today) => {
  if (digits.length === 4) return Number(digits);
  const [thisYear] = partsOfDay(today);
  return thisYear - ((thisYear - Number(digits)) % 100);
};

/**
 * Each way to read the text as a date, whether or not that day exists: `{ day, order }`. `order` is
 * 'dmy' or 'mdy' where the reading depends on which comes first.
 */
export const dayReadings = (text, today) => {
  const plain = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(EASTERN_DIGIT, digit => digit.charCodeAt(0) % 16);
  const words = (plain.match(/\p{L}+/gu) ?? []).filter(word => !FILLER.test(word));
  return ordersOf(plain.match(/\d+/g) ?? [], words)
    .filter(([year]) => year.length === 2 || year.length === 4)
    .map(([year, month, day, order]) => ({
      day: dayFromParts(fullYear(year, today), Number(month), Number(day)),
      order,
    }));
};

/**
 * Every day up to `today` that the text could mean, or the reason there is none. "3/4/1985" gives
 * two, and the player chooses: nothing is guessed.
 */
export const readTypedDay = (text, today) => {
  const readings = dayReadings(text, today).map(({ day }) => day);
  if (readings.length === 0) return { days: [], problem: HINT };

  const days = [...new Set(readings)].filter(day => !dayProblem(day, today));
  const likeliest = readings.find(isRealDay) ?? readings[0];
  return { days, problem: days.length > 0 ? null : dayProblem(likeliest, today) };
};
