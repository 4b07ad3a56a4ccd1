import { dayProblem, EARLIEST_DAY } from '../../../rules/dates.js';

// Uncontrolled, because a year passes through 0001, 0019 and 0198 as it is typed.
const Calendar = ({ day, max, onChange }) => (
  <input
    type="date"
    aria-label="Calendar"
    className="calendar"
    defaultValue={day}
    min={EARLIEST_DAY}
    max={max}
    onChange={({ target }) => {
      if (!dayProblem(target.value, max)) onChange(target.value);
    }}
  />
);

export default Calendar;
