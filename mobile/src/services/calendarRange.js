import { EARLIEST_DAY, partsOfDay } from '../../../rules/dates.js';

// Noon, because the picker and the JavaScript engine can disagree on a past year's UTC offset.
const noonOf = day => {
  const [year, month, date] = partsOfDay(day);
  return new Date(year, month - 1, date, 12);
};

/** Days as the local moments that the native pickers take. */
export const calendarRange = (day, max) => ({
  value: noonOf(day),
  minimumDate: noonOf(EARLIEST_DAY),
  maximumDate: noonOf(max),
});
