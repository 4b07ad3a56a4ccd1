import assert from 'node:assert/strict';

import { ok } from '../../support/players.js';
import { setScene } from './scene.js';

const [MARK, DAY] = ['Zqxsecret', '1987-06-05'];

const heldOn = async player => {
  const { exported_at, ...everything } = await ok(player.get('/account/export'));
  return everything;
};

/**
 * A scene of private players, who are strangers to everyone else. `assertNotIn(text)` fails if a
 * reply gives anything of theirs away, and `assertUntouched()` if anything of theirs has changed.
 */
export const setSecretScene = async site => {
  const scene = await setScene(site, MARK, DAY);
  const players = [scene.player, scene.rival, scene.spare];
  for (const player of players) await player.updateProfile({ visibility: 'private' });
  const secrets = [MARK, DAY, 'created_by', '$argon2', ...players.flatMap(p => [p.email, p.token])];
  const before = await Promise.all(players.map(heldOn));
  return {
    ...scene,
    assertNotIn: (text, what) =>
      assert.deepEqual(
        secrets.filter(s => text.includes(s)),
        [],
        what,
      ),
    assertUntouched: async () => assert.deepEqual(await Promise.all(players.map(heldOn)), before),
  };
};
