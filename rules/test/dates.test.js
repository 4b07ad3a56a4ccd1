import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { dayProblem, isRealDay, latestDayOnEarth, shiftMonth } from '../dates.js';
import { readTypedDay } from '../typedDay.js';

const TODAY = '2027-01-06';
const daysIn = text => readTypedDay(text, TODAY).days;

test('a day must be on the calendar', () => {
  for (const day of ['2024-02-29', '1900-01-01', '2011-12-30']) assert.ok(isRealDay(day), day);
  for (const day of ['2023-02-29', '1900-02-29', '2024-13-01', '2024-1-1', '2024-01-01T00', 7]) {
    assert.equal(isRealDay(day), false, day);
  }
});

test('a match is played between 1900 and today', () => {
  assert.equal(dayProblem(TODAY, TODAY), null);
  assert.match(dayProblem('2027-01-07', TODAY), /future/);
  assert.match(dayProblem('1899-12-31', TODAY), /1900/);
});

test('a day has begun once it has begun at UTC+14', ({ mock }) => {
  mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-01-06T09:59:59Z') });
  assert.equal(latestDayOnEarth(), '2027-01-06');
  mock.timers.tick(1000);
  assert.equal(latestDayOnEarth(), '2027-01-07');
});

test('months shift across years', () => {
  assert.equal(shiftMonth('2027-01', -1), '2026-12');
  assert.equal(shiftMonth('2026-12', 13), '2028-01');
});

test('a date is read as people write it', () => {
  const spellings = [
    '14 Mar 1985',
    ' 14 MARCH 1985 ',
    'March 14th, 1985',
    'Thursday the 14th of March 1985',
    '14mar85',
    '14-Mar-85',
    '1985-03-14',
    '1985/3/14',
    '14/3/1985',
    '3/14/1985',
    '14.03.85',
    '14031985',
    '19850314',
    '１９８５-０３-１４',
  ];
  for (const text of spellings) assert.deepEqual(daysIn(text), ['1985-03-14'], text);
});

test('an ambiguous date gives every reading', () => {
  assert.deepEqual(daysIn('3/4/1985'), ['1985-04-03', '1985-03-04']);
  assert.deepEqual(daysIn('4/4/1985'), ['1985-04-04']);
});

test('a date that cannot be used names the cause', () => {
  const problems = {
    '30 Feb 1985': /does not exist/,
    '1/14/2027': /future/,
    '14 Mar 1885': /1900/,
    '14 Mar': /day, month and year/,
    '14 Ju 1985': /day, month and year/,
    '14/3/198': /day, month and year/,
    '': /day, month and year/,
  };
  for (const [text, cause] of Object.entries(problems)) {
    assert.deepEqual(daysIn(text), [], text);
    assert.match(readTypedDay(text, TODAY).problem, cause, text);
  }
});

test('the day that was meant is always among the readings', () => {
  const moments = fc.date({
    min: new Date('1900-01-01'),
    max: new Date(TODAY),
    noInvalidDate: true,
  });
  const property = fc.property(moments, moment => {
    const day = moment.toISOString().slice(0, 10);
    const [y, m, d] = day.split('-');
    return [`${+d}/${+m}/${y}`, `${m}-${d}-${y}`, `${d}${m}${y}`].every(text =>
      daysIn(text).includes(day),
    );
  });
  fc.assert(property, { seed: 1985, numRuns: 500 });
});
