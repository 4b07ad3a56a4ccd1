import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fold, tidyLine, tidyParagraphs } from '../text.js';

test('folding ignores case, accents, spaces and punctuation', () => {
  const alike = [
    ['Kalvø', 'kalvo'],
    ['O’Rourke', "o'rourke"],
    ['El Amir', 'ELAMIR'],
    ['Łukasz', 'lukasz'],
    ['Jose\u0301', 'José'],
    ['Straße', 'STRASSE'],
    ['ΣΟΦΟΣ', 'σοφος'],
  ];
  for (const [a, b] of alike) assert.equal(fold(a), fold(b), a);
});

test('a name in any script can be found by a part of it', () => {
  for (const name of ['محمد الشوربجي', '王伟', 'Игорь Петров', 'ᏣᎳᎩ ᎦᏬ', 'सौरव घोषाल', '𠀋𠀖']) {
    const part = fold(Array.from(name).slice(0, 1).join(''));
    assert.ok(part && fold(name).startsWith(part), name);
  }
});

test('wildcards and invisible characters fold to nothing', () => {
  for (const text of ['%_', '\u200B\u200B', '\u3164\u3164', '\u2800 '])
    assert.equal(fold(text), '');
});

test('tidying keeps what was meant and drops what cannot be shown', () => {
  assert.equal(tidyLine('  Tom\u0000 \t\n Berg\u202E '), 'Tom Berg');
  assert.equal(tidyLine('می\u200Cخواهم'), 'می\u200Cخواهم');
  assert.equal(tidyParagraphs(' one\r\ntwo '), 'one\ntwo');
});
