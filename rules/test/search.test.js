import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { filterByQuery } from '../search.js';
import { isRespelling, similarAmong } from '../venueLikeness.js';

const finds = (query, ...texts) => filterByQuery([texts], query, each => each).length === 1;

test('other spellings find each other, both ways', () => {
  const alike = [
    ['Müller', 'Mueller'],
    ['Müller', 'Muller'],
    ['Søren', 'Soeren'],
    ['Århus', 'Aarhus'],
    ['Đoković', 'Djokovic'],
    ['Пётр', 'Петр'],
    ['Ольга', 'Olga'],
    ['أحمد', 'احمد'],
    ['إسلام', 'اسلام'],
    ['آمنة', 'امنه'],
    ['مصطفى', 'مصطفي'],
    ['مُحَمَّد', 'محمـــد'],
  ];
  for (const [a, b] of alike) assert.ok(finds(a, b) && finds(b, a), a);
});

test('every word has to be there', () => {
  assert.ok(finds('leeds, riverside', 'Riverside Squash Club', 'Leeds'));
  assert.ok(!finds('riverside york', 'Riverside Squash Club', 'Leeds'));
  assert.ok(!finds('clubleeds', 'Riverside Squash Club', 'Leeds'));
  assert.ok(!finds('joe', 'John'));
  assert.ok(!finds('أحمد', 'محمد'));
  assert.ok(!finds('ь', 'Anna'));
});

test('any part of a name finds it, however many words it has', () => {
  const letters = fc.array(fc.constantFrom(..."abeuoüøßİЁьأة王Σ1  -'"), {
    maxLength: 60,
    size: 'max',
  });
  const property = fc.property(letters, letters, letters, (before, part, after) =>
    finds(part.join(''), [...before, ...part, ...after].join('')),
  );
  fc.assert(property, { seed: 15, numRuns: 300 });
});

test('a venue is similar by the words that tell it apart', () => {
  const isSimilar = (listed, name, city = 'Leeds') =>
    similarAmong([{ id: 1, name: listed, city: 'Leeds' }], { name, city }).length === 1;
  const RIVERSIDE = 'Riverside Squash Club';

  for (const name of ['The Riverside Club', 'Riversdie', 'River Side SC', 'Leeds Riverside']) {
    assert.ok(isSimilar(RIVERSIDE, name), name);
  }
  for (const name of ['Hilltop Squash Club', 'Squash Club', 'Leeds Squash Club']) {
    assert.ok(!isSimilar(RIVERSIDE, name), name);
  }
  assert.ok(isSimilar(RIVERSIDE, RIVERSIDE, 'Leeds, West Yorkshire'));
  assert.ok(!isSimilar(RIVERSIDE, RIVERSIDE, 'York'));
  assert.ok(isSimilar("St Mary's School", 'Saint Marys'));
  assert.ok(isSimilar('Leeds Squash Club', 'Leeds Squash & Racketball Club'));
  assert.ok(!isSimilar('Leeds Squash Club', 'Leeds Leisure Centre'));
  assert.ok(!isSimilar('Chapel Allerton Club', 'Moor Allerton Club'));
});

test('a respelling keeps the place', () => {
  const mended = [
    ['Riversdie Sqaush Clbu', 'Riverside Squash Club'],
    ['riverside', 'The Riverside Squash Club'],
    ['Oldmill', 'Old Mill'],
    ['Leds', 'Leeds'],
    ['Muenchen', 'München'],
  ];
  const replaced = [
    ['Riverside Squash Club', 'Hilltop Squash Club'],
    ['Riverside Squash Club', 'Riverside Squash Club is closed'],
    ['Riverside Squash Club', 'Squash Club'],
    ['East Squash Club', 'West Squash Club'],
    ['Leeds Squash Club', 'Leeds Leisure Centre'],
    ['Hall 1', 'Hall 2'],
    ['Leeds', 'York'],
  ];
  for (const pair of mended) assert.ok(isRespelling(...pair), pair[1]);
  for (const pair of replaced) assert.ok(!isRespelling(...pair), pair[1]);
});
