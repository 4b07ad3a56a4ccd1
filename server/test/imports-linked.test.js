// A file's rows stay known, whatever has become of their matches since they went to a player.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { upload } from './imports/files.js';
import { linkGuest } from './support/guests.js';
import { ok } from './support/players.js';
import { useServer } from './support/suite.js';

const HEADER = 'Date,Opponent,Score';
const ROW = '2024-05-04,Tom Reed,3-1';

const FATES = {
  'its player has left': ({ tom }) => ok(tom.delete('/account')),
  "the rival's twin has replaced it": ({ ann, own, twin }) =>
    ann.approve(twin, { replaces: own.id }),
  'it was settled among many twins': ({ ann, own, twin }) =>
    ok(ann.post('/matches/settle', { pairs: [{ keep: twin, drop: own }] })),
};

describe('importing a file again', () => {
  const server = useServer();

  for (const [fate, bringAbout] of Object.entries(FATES)) {
    test(`does not add a match anew after ${fate}`, async () => {
      const [ann, tom] = await server.players('Ann', 'Thomas');
      const send = (...rows) => ok(upload(server.url, ann, [HEADER, ...rows].join('\n')));
      await send(ROW);
      await ok(linkGuest(ann, 'Tom Reed', tom, await ann.matches()));
      const [own] = await ann.matches();
      const twin = await tom.record(ann, { recorder_games: 1, opponent_games: 3 });
      await bringAbout({ ann, tom, own, twin });

      const { rows } = await send('2024-05-04,Uncle Ray,3-1', ROW);
      assert.deepEqual(
        rows.map(({ state }) => state),
        ['new', 'duplicate'],
      );
    });
  }
});
