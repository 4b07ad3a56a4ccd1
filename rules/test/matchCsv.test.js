import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { CSV_HEAD, csvLines } from '../matchCsv.js';

const awkward = fc.string({ unit: fc.constantFrom(...'aé李 ,;"\'\r\n\t=+-@＝'), minLength: 1 });

test('any name is read back whole, and never as a formula', () => {
  const readsBack = (guest_name, name) => {
    const match = {
      recorder_id: 'me',
      guest_name,
      venue: { name, city: 'Leeds', country: 'GB' },
      played_on: '2024-05-04',
      recorder_games: 3,
      opponent_games: 1,
    };
    const options = { bom: true, columns: true, delimiter: [',', ';'] };
    const [{ opponent, venue }] = parse(CSV_HEAD + csvLines([match], 'me'), options);
    for (const [cell, text] of [
      [opponent, guest_name],
      [venue, name],
    ]) {
      assert.equal(cell, '=+-@＝\t\r'.includes(text[0]) ? `'${text}` : text);
    }
  };
  fc.assert(fc.property(awkward, awkward, readsBack), { seed: 1 });
});
