import { dayProblem, isRealDay } from '../../../../../rules/dates.js';
import { dayReadings } from '../../../../../rules/typedDay.js';
import { invalid } from '../../../http/refusal.js';
import { inEnglish, namesMonth } from './date-words.js';
import { Problem, quoted } from './problem.js';

const MAX_DATE_LENGTH = 60;
const ISO_DAY = /^\d{4}-\d\d-\d\d$/;
const ORDER_WORDS = { dmy: 'day', mdy: 'month' };

// What a spreadsheet makes of 1900 to 2100, typed alone into a cell that is formatted as a date.
const isBareYear = day => day >= '1905-03-14' && day <= '1905-09-30';

const whyUnreadable = text => {
  if (!text) return 'There is no date. Add the day on which it was played.';
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return `The date ${quoted(text)} is a spreadsheet's serial number. Format the column as dates.`;
  }
  const isPartial =
    text.length <= MAX_DATE_LENGTH &&
    (/^\d{1,4}([-/. ]\d{1,4})?\.?$/.test(text) || (namesMonth(text) && /^\D*\d*\D*$/.test(text)));
  return isPartial
    ? `${quoted(text)} is not a whole date. Give the day, the month and the year.`
    : `${quoted(text)} cannot be read as a date. Write it like 14 Mar 1985.`;
};

/** The days that a cell could mean, as `{ day, order }`: one, or one for each order. */
export const possibleDays = (text, today) => {
  if (isRealDay(text)) return [{ day: text }];
  const readings =
    text.length > MAX_DATE_LENGTH || text.includes('?') ? [] : dayReadings(inEnglish(text), today);
  if (readings.length === 0) throw new Problem(whyUnreadable(text));
  const real = readings.filter(({ day }) => isRealDay(day));
  if (real.length === 0) throw new Problem(`The date ${quoted(text)} does not exist. Correct it.`);
  return real[0].day === real[1]?.day ? [{ day: real[0].day }] : real;
};

/** The order that a heading such as "Date (dd/mm/yy)" states, if any. */
const orderInHeading = columns => {
  const heading = columns.find(({ role }) => role === 'date')?.heading ?? '';
  if (/\b(dd?|tt|jj)\Wmm?\b/i.test(heading)) return 'dmy';
  return /\bmm?\Wdd?\Wy/i.test(heading) ? 'mdy' : null;
};

/**
 * Whether the file puts the day or the month first, from all its `{ line, text, days }`, with an
 * example of a date to which that matters. Asks where the dates do not say, or disagree.
 */
export const settleDateOrder = (dates, answer, columns) => {
  const open = dates.find(({ days }) => days.length > 1);
  if (!open) return { date_order: null, date_example: null };
  const readings = Object.fromEntries(open.days.map(({ order, day }) => [order, day]));
  const date_example = { text: open.text, ...readings };

  const shown = new Set(dates.filter(({ days }) => days.length === 1).map(d => d.days[0].order));
  shown.delete(undefined);
  const date_order = answer ?? (shown.size === 1 ? [...shown][0] : orderInHeading(columns));
  if (date_order) return { date_order, date_example };
  throw invalid(
    'date_order',
    `The date ${quoted(open.text)} on line ${open.line} can be read two ways. Say whether the day or the month comes first.`,
    { date_example },
  );
};

/**
 * A spreadsheet that expects the other order makes dates of what it can, with day and month
 * swapped, and leaves the rest as text. Then no true date falls after the 12th, and all text does.
 */
const isHalfConverted = dates => {
  const converted = dates.filter(({ text }) => ISO_DAY.test(text));
  const left = dates.filter(({ text }) => !ISO_DAY.test(text));
  return (
    new Set(converted.map(({ text }) => text)).size > 1 &&
    converted.every(({ text }) => text.slice(8) <= '12') &&
    left.length > 1 &&
    left.every(({ days }) => days.length === 1 && days[0].order)
  );
};

const SHORT_DATE = /^\d\d\D\d\d?\D\d\d?$/;
const SHORT_YEAR_FIRST = /^(3[2-9]|[4-9]\d)\D(0?\d|1[0-2])\D([0-2]?\d|3[01])$/;

/** `text => message` for the dates of a table that look right alone, but not beside the others. */
export const doubtsAbout = (dates, isWorkbook) => {
  const hasYearsFirst = dates.filter(({ text }) => SHORT_YEAR_FIRST.test(text)).length > 1;
  const isSwapped = isWorkbook && isHalfConverted(dates.filter(({ days }) => days.length > 0));
  return text => {
    if (hasYearsFirst && SHORT_DATE.test(text)) {
      return `The year may come first in ${quoted(text)}. Write years with four digits.`;
    }
    if (!isWorkbook || !ISO_DAY.test(text)) return null;
    if (isBareYear(text)) return 'The date is only a year. Give the day, the month and the year.';
    return isSwapped && text.slice(5, 7) !== text.slice(8)
      ? `The spreadsheet may have swapped the day and month of ${text}. Write the column's dates like 14 Mar 1985.`
      : null;
  };
};

/** The one day that a date means, in a file with this order. */
export const chooseDay = ({ text, days }, { order, doubtAbout, today }) => {
  const doubt = doubtAbout(text);
  if (doubt) throw new Problem(doubt);
  const { day } = days.find(each => !order || !each.order || each.order === order) ?? {};
  if (!day) {
    throw new Problem(
      `${quoted(text)} is no date with the ${ORDER_WORDS[order]} first. Write it like 14 Mar 1985.`,
    );
  }
  const problem = dayProblem(day, today);
  if (problem) throw new Problem(`${problem} Correct ${quoted(text)}.`);
  return day;
};
