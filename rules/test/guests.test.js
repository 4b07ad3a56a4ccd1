import assert from 'node:assert/strict';
import { test } from 'node:test';

import { guestKey } from '../guests.js';
import { rivalKey } from '../matches.js';

const rivalNamed = guest_name => rivalKey({ opponent_id: null, guest_name }, 'me');

test('names that differ only in case, repeated spaces or Unicode form are one guest', () => {
  const alike = [
    ['Tom Reed', ' tom   REED '],
    ['Tom Reed', 'Tom\u00A0Reed\u200B'],
    ['René', 'RENE\u0301'],
    ['Ｋｅｎ', 'Ken'],
    ['Νίκος', 'ΝΊΚΟΣ'],
    ['İpek', 'ipek'],
  ];
  for (const [one, other] of alike) {
    assert.equal(guestKey(one), guestKey(other), one);
    assert.equal(rivalNamed(one), rivalNamed(other), one);
  }
});

test('names that a search would confuse are different guests', () => {
  const different = [
    ['Paul A', 'Paula'],
    ['Jan', 'Ján'],
    ['李伟', '李薇'],
    ['T. Reed', 'T Reed'],
    ['Anna', 'Анна'],
  ];
  for (const [one, other] of different) assert.notEqual(rivalNamed(one), rivalNamed(other), one);
});
