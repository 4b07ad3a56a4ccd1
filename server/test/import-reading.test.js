import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';
import { zipSync } from 'fflate';

import { dayProblem } from '../../rules/dates.js';
import { isValidScore } from '../../rules/score.js';
import { readCareer } from '../src/features/imports/reading/career.js';
import { Refusal } from '../src/http/refusal.js';
import { workbook } from './imports/files.js';
import { BOTH_MATCHES, CLUB_SHEETS, PERSONAL_SHEETS } from './imports/readable.js';

const today = '2027-01-07';

const read = (file, answers = {}) =>
  readCareer(Buffer.from(file), { answers, profileName: 'Ann Archer', today });

const inWords = row =>
  row.state === 'new'
    ? `${row.played_on} ${row.opponent} ${row.my_games}-${row.their_games}`
    : `${row.state}: ${row.message}`;

const rowsOf = async (...args) => (await read(...args)).rows.map(inWords);

const sheet = (...lines) => ['Date,Opponent,Score', ...lines].join('\n');

describe('a sheet is read as it was meant', () => {
  for (const [name, file] of Object.entries(PERSONAL_SHEETS)) {
    test(name, async () => assert.deepEqual(await rowsOf(file), BOTH_MATCHES));
  }
  for (const [name, file] of Object.entries(CLUB_SHEETS)) {
    test(name, async () =>
      assert.deepEqual(await rowsOf(file, { me: ['ann archer'] }), BOTH_MATCHES),
    );
  }
});

describe('a row that cannot be held names its cause, and stops no other', () => {
  const CAUSES = {
    '1985-03-05,Tom,W,W/O': /walkover/,
    '1985-03-05,Tom,W,3-0,walkover': /walkover/,
    '1985-03-05,Bye,W,3-0': /walkover/,
    '1985-03-05,Tom,W,2-0 rtd': /retirement/,
    '1985-03-05,Tom,W,2-0,He retired hurt': /retirement/,
    '1985-03-05,Tom (ret),W,2-0': /retirement/,
    '1985-03-05,Tom,W,11-5 11-7 9-3': /not finished/,
    '1985-03-05,Tom,W,11-5 11-7 2-1': /not finished/,
    '1985-03-05,Tom,W,4-1': /more than three games/,
    '1985-03-05,Tom,W,9-1 9-2 9-3 9-4': /more than three games/,
    '1985-03-05,Tom,,3-3': /not a score/,
    '1985-03-05,Tom,,0-0': /not a score/,
    '1985-03-05,Tom,W,': /no score/,
    '1985-03-05,Tom,W,1-Mar': /into a date/,
    '1985-03-05,Tom,W,03. Jan': /into a date/,
    '1985-03-05,Tom,W,03-janv': /into a date/,
    '1985-03-05,Tom,W,Mar-00': /into a date/,
    '1985-03-05,Tom,W,3/1/2026': /into a date/,
    '1985-03-05,Tom,W,03:01:00': /into a date or time/,
    '1985-03-05,Tom,W,46025': /into a date/,
    '1985-03-05,Tom,W,3-1?': /cannot be read/,
    '1985-03-05,Tom,X,3-1': /cannot be read/,
    '1985-03-05,Tom,W,1-3': /contradicts/,
    '1985-03-05,Tom,D,3-1': /contradicts/,
    '1985-03-05,Tom,W,Lost 3-1': /contradicts/,
    '1985-03-05,Tom,W,3-0 (9-1 1-9 9-2 9-3)': /contradicts/,
    '1985-03-05,Tom,W,9-1, 1-9, 9-2, 9-3': /more cells/,
    '1985,Tom,W,3-0': /not a whole date/,
    'March 1985,Tom,W,3-0': /not a whole date/,
    'Mar-85,Tom,W,3-0': /not a whole date/,
    ',Tom,W,3-0': /no date/,
    '31110,Tom,W,3-0': /serial number/,
    '31/2/1985,Tom,W,3-0': /does not exist/,
    '2027-01-08,Tom,W,3-0': /future/,
    '1885-03-05,Tom,W,3-0': /1900/,
    '1985-03-05,?,W,3-0': /no opponent/,
    '1985-03-05,#N/A,W,3-0': /no opponent/,
    '1985-03-05,ditto,W,3-0': /no opponent/,
    '1985-03-05,lost to Tom,,3-0': /holds a result/,
    '5/3/85?,Tom,W,3-0': /cannot be read as a date/,
    '1985-03-05,T,W,3-0': /2–40 characters/,
    '1985-03-05,M\uFFFDller,W,3-0': /were lost/,
  };
  for (const [line, cause] of Object.entries(CAUSES)) {
    test(line, async () => {
      const { rows } = await read(
        `Date,Opponent,Result,Score,Notes\n\n${line}\n1985-03-04,Tom,W,3-1`,
      );
      assert.deepEqual(
        rows.map(row => [row.line, row.state]),
        [
          [3, 'problem'],
          [4, 'new'],
        ],
      );
      assert.match(rows[0].message, cause);
    });
  }
});

test('a row has the line on which it starts', async () => {
  const { rows } = await read(
    'Title\r\n\r\nDate,Opponent,Score,Notes\r\n1985-03-04,Tom,3-1,"a\r\nb"\r\n\r\n1985-03-05,Tom,3-1,',
  );
  assert.deepEqual(
    rows.map(({ line }) => line),
    [4, 7],
  );
});

test('titles and totals among the results are skipped', async () => {
  const { rows } = await read(sheet('1985 season,,', '1985-03-04,Tom,3-1', 'Total,,3-1'));
  assert.deepEqual(
    rows.map(({ state }) => state),
    ['skipped', 'new', 'skipped'],
  );
});

test('dates that disagree on their order are asked about', async () => {
  const file = sheet('14/3/1985,Tom,3-1', '3/15/1985,Tom,3-1', '3/4/1985,Tom,3-1');
  const { field, details } = await read(file).catch(error => error);
  assert.equal(field, 'date_order');
  assert.deepEqual(details.date_example, {
    text: '3/4/1985',
    dmy: '1985-04-03',
    mdy: '1985-03-04',
  });
  const [first, second, third] = await rowsOf(file, { dateOrder: 'dmy' });
  assert.deepEqual([first, third], ['1985-03-14 Tom 3-1', '1985-04-03 Tom 3-1']);
  assert.match(second, /^problem.*day first/);
});

test('nothing is asked where the order changes no date', async () => {
  assert.deepEqual(await rowsOf(sheet('4/4/30,Tom,3-1')), ['1930-04-04 Tom 3-1']);
});

test('a heading can state the order of dates', async () => {
  assert.deepEqual(await rowsOf('Date (MM/DD/YY),Opponent,Score\n03/04/85,Tom,3-1'), [
    '1985-03-04 Tom 3-1',
  ]);
});

test('a result that is full of heading words is not taken for a header', async () => {
  const { rows } = await read(
    'Date,Opponent,Result,For,Against,At\n,Tom,Won,3,1,Home\n1985-03-04,Tom,Lost,0,3,Away',
  );
  assert.deepEqual(
    rows.map(({ state }) => state),
    ['problem', 'new'],
  );
});

test('short dates with the year first are not taken for days first', async () => {
  const rows = await rowsOf(sheet('98-03-14,Tom,3-1', '99-03-14,Tom,3-1', '19-03-22,Tom,3-1'));
  assert.match(rows[2], /^problem.*four digits/);
});

test('what a workbook did to dates and scores is noticed', async () => {
  const withRows = (...rows) => workbook({ Results: [['Date', 'Opponent', 'Score'], ...rows] });
  const [score, year] = await rowsOf(
    withRows(
      [new Date('1985-03-14'), 'Tom', new Date('2026-01-03')],
      [new Date('1905-06-07'), 'Tom', '3-1'],
    ),
  );
  assert.match(score, /into a date/);
  assert.match(year, /only a year/);

  const halfConverted = [
    new Date('1985-04-03'),
    '14/03/1985',
    new Date('1985-05-03'),
    '21/03/1985',
  ];
  const [swapped, left] = await rowsOf(withRows(...halfConverted.map(day => [day, 'Tom', '3-1'])));
  assert.match(swapped, /swapped the day and month/);
  assert.equal(left, '1985-03-14 Tom 3-1');
});

test('a match that is on two sheets counts once, and an unread sheet is named', async () => {
  const [headings, match] = [
    ['Date', 'Opponent', 'Score'],
    ['1985-03-04', 'Tom', '3-1'],
  ];
  const { rows, reading } = await read(
    workbook({ All: [headings, match, match], Wins: [headings, match], Notes: [['Restring']] }),
  );
  assert.deepEqual(
    rows.map(row => `${row.sheet} ${row.line} ${row.state}`),
    ['All 2 new', 'All 3 new', 'Wins 2 skipped'],
  );
  assert.deepEqual(reading.unread_sheets, ['Notes']);
});

describe('who the importer is', () => {
  const club = (...pairs) =>
    ['Date,Winner,Loser,Score', ...pairs.map(pair => `1985-03-04,${pair},3-1`)].join('\n');

  test('is not asked where one player is in every row of a career', async () => {
    const { reading } = await read(club('Jo,Al', 'Bo,Jo', 'Jo,Cy', 'Jo,Al', 'Di,Jo'));
    assert.deepEqual(reading.me, ['Jo']);
  });

  test('is asked otherwise, with their own name first', async () => {
    const { field, details } = await read(club('Jo,Al', 'Jo,Al', 'ann archer,Bo')).catch(
      error => error,
    );
    assert.equal(field, 'me');
    assert.deepEqual(details.players.slice(0, 2), [
      { name: 'ann archer', matches: 1 },
      { name: 'Jo', matches: 2 },
    ]);
  });

  test('is asked again for a name that the file lacks', () =>
    assert.rejects(read(club('Jo,Al'), { me: ['Joe'] }), { field: 'me', message: /"Joe"/ }));

  test('may have several spellings', async () => {
    const rows = await rowsOf(club('Jo Day,Al', 'Bo,J. Day'), { me: ['Jo Day', 'J. Day'] });
    assert.deepEqual(rows, ['1985-03-04 Al 3-1', '1985-03-04 Bo 1-3']);
  });
});

describe('the player says which column is which', () => {
  const FILES = {
    'unknown headings': 'Pelit\nPäivä;Vastustaja;Kenttä;Tulos\n14.3.1985;Tom;2;3-1',
    'no headings': '14.3.1985;Tom;2;3-1',
    'one unknown heading': 'Date;Foe;Box;Score\n14.3.1985;Tom;2;3-1',
    'two tables side by side':
      'Date;Opponent;;Score;Date;Opponent;Score\n14.3.1985;Tom;;3-1;15.3.1986;Al;0-3',
  };
  for (const [name, file] of Object.entries(FILES)) {
    test(name, async () => {
      const { field, details } = await read(file).catch(error => error);
      assert.deepEqual([field, details.columns[1].samples], ['columns', ['Tom']]);
      const columns = ['date', 'opponent', '', 'score'];
      assert.deepEqual(await rowsOf(file, { columns }), ['1985-03-14 Tom 3-1']);
    });
  }
});

test('a second player under an unknown heading is not overlooked', async () => {
  const rows = '1985-03-04,Jo Day,Al Roe,3-1\n1985-03-05,Al Roe,Jo Day,3-1';
  for (const headings of ['Date,Player,Foe,Score', 'Date,Host,Opponent,Score']) {
    await assert.rejects(read(`${headings}\n${rows}`), { field: 'columns' });
  }
});

test('where no score is a loss, a column that may say who won is asked about', async () => {
  for (const [win, loss, role] of [
    ['Y', 'N', 'won'],
    ['+', '-', 'won'],
    ['Ann', 'Tom', 'winner'],
  ]) {
    const file = `Date,Opponent,Score,Verdict\n1985-03-04,Tom,3-1,${win}\n1985-03-04,Tom,3-1,${loss}`;
    await assert.rejects(read(file), { field: 'columns', message: /"Verdict" says who won/ });
    const rows = await rowsOf(file, { columns: ['date', 'opponent', 'score', role] });
    assert.deepEqual(rows, ['1985-03-04 Tom 3-1', '1985-03-04 Tom 1-3']);
  }
});

describe('a file that cannot be read says why', () => {
  const FILES = {
    empty: ['', /no results/],
    'only headings': [sheet(), /no results/],
    'a letter': ['Dear Tom\nSee you on court.', /no results/],
    PDF: ['%PDF-1.7\n1,2,3\n4,5,6', /not a CSV/],
    'a picture': [
      Buffer.from('89504e470d0a1a0a0000000d494844520000000100000001080600', 'hex'),
      /not a CSV/,
    ],
    'the JSON export': ['{"exported_at":"2027-01-07","account":{},"matches":[]}', /not a CSV/],
    'a web page saved as .xls': ['<html><table><tr><td>Date', /not a CSV/],
    '.xls': [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/],
    '.ods': [zipSync({ 'content.xml': new Uint8Array(9) }), /not a CSV/],
    'half a workbook': [workbook({ Results: [['Date']] }).subarray(0, 400), /damaged/],
    'an open quotation': [sheet('1985-03-04,Tom,3-1', '1985-03-04,"Tom,3-1'), /line 3/],
  };
  for (const [name, [file, message]] of Object.entries(FILES)) {
    test(name, () => assert.rejects(read(file), { field: 'file', message }));
  }
});

describe('fuzzing', { timeout: 60_000 }, () => {
  const PIECES = [...'0123911--//::..,,  ()\'"WLxT', '11-9 ', '3-1', '1985', 'Mar', 'ret', 'pm'];
  const cell = fc.oneof(
    fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 8 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...PIECES).map(piece => piece.repeat(5000)),
  );
  const refusedOnly = error => assert.ok(error instanceof Refusal, error);

  test('any date and score give a match that can be stored, or a reason', () => {
    const line = fc.tuple(fc.oneof(cell, fc.constant('14/3/85')), fc.constant('Tom'), cell);
    const property = fc.asyncProperty(fc.array(line, { minLength: 20 }), async lines => {
      const quoted = lines.map(cells =>
        cells.map(text => `"${text.replaceAll('"', '""')}"`).join(),
      );
      const opening = Array(500).fill('1985-03-04,Tom,3-1');
      const { rows } = await read(sheet(...opening, ...quoted), { dateOrder: 'dmy' });
      return rows.every(row =>
        row.state === 'new'
          ? !dayProblem(row.played_on, today) && isValidScore(row.my_games, row.their_games)
          : /\.$/.test(row.message),
      );
    });
    return fc.assert(property, { seed: 1985, numRuns: 100 });
  });

  test('a damaged file is read or refused', () => {
    const file = fc.constantFrom(...Object.values({ ...PERSONAL_SHEETS, ...CLUB_SHEETS }));
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 });
    const property = fc.asyncProperty(file, damage, async (original, changes) => {
      const bytes = Buffer.from(original);
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      await read(bytes).catch(refusedOnly);
    });
    return fc.assert(property, { seed: 1985, numRuns: 500 });
  });
});
