// A day is a 'YYYY-MM-DD' string everywhere, so it sorts as text and no time zone can shift it.

export const EARLIEST_DAY = '1900-01-01';

const FURTHEST_ZONE_MS = 14 * 60 * 60 * 1000;

const pad = (number, width) => String(number).padStart(width, '0');

export const dayFromParts = (year, month, day) => `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;

export const partsOfDay = day => day.split('-').map(Number);

export const isRealDay = day => {
  if (typeof day !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(day)) return false;
  // Date rolls 30 February over into March, which the comparison catches.
  return new Date(`${day}T00:00:00Z`).getUTCDate() === Number(day.slice(8));
};

/** The day that this device's own calendar shows at that moment. */
export const localDay = (moment = new Date()) =>
  dayFromParts(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());

/** Today at UTC+14: a later day has not begun anywhere. */
export const latestDayOnEarth = () =>
  new Date(Date.now() + FURTHEST_ZONE_MS).toISOString().slice(0, 10);

/** Why a match cannot have been played on that day, or null. */
export const dayProblem = (day, today) => {
  if (!isRealDay(day)) return 'That date does not exist.';
  if (day < EARLIEST_DAY) return 'The date must be in 1900 or later.';
  return day > today ? 'The date cannot be in the future.' : null;
};

export const monthOf = day => day.slice(0, 7);

export const shiftMonth = (month, by) => {
  const [year, number] = partsOfDay(month);
  const index = year * 12 + number - 1 + by;
  return monthOf(dayFromParts(Math.floor(index / 12), (index % 12) + 1, 1));
};
