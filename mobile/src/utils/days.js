import { enGB } from 'date-fns/locale/en-GB';
import { subDays } from 'date-fns/subDays';

import { localDay, partsOfDay } from '../../../rules/dates';

// Days are spelt from their own digits. A local Date would move the days that a zone has skipped.

export const monthName = (month, width = 'wide') =>
  enGB.localize.month(partsOfDay(month)[1] - 1, { width });

/** "January 2027" */
export const formatMonth = (month, width) => `${monthName(month, width)} ${month.slice(0, 4)}`;

/** "4 Jan 2027" */
export const formatDay = (day, width = 'abbreviated') =>
  `${partsOfDay(day)[2]} ${formatMonth(day, width)}`;

const weekdayOf = day =>
  enGB.localize.day(new Date(`${day}T00:00:00Z`).getUTCDay(), { width: 'abbreviated' });

/** "Mon 4 Jan 2027" */
export const formatWeekday = (day, width) => `${weekdayOf(day)} ${formatDay(day, width)}`;

export const yesterday = () => localDay(subDays(new Date(), 1));

/** "Today, 4 Jan 2027" while the day is near, and with its weekday after that. */
export const formatNearDay = day => {
  if (day === localDay()) return `Today, ${formatDay(day)}`;
  return day === yesterday() ? `Yesterday, ${formatDay(day)}` : formatWeekday(day);
};

/** The day on this phone's calendar of a server timestamp. */
export const dayOfMoment = timestamp => localDay(new Date(timestamp));
