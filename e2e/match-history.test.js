// What a match's own screen says is so.

import assert from 'node:assert/strict';

import { ok } from '../server/test/support/players.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { loseSignal } from './support/network.js';
import { LARGE_TEXT } from './support/phone.js';
import { eventually } from './support/waiting.js';

const lookingAt = async (scene, player, match, settings) => {
  const phone = await scene.phoneOf(player, settings);
  await phone.open(`match/${match.id}`);
  await moves.atMatch(phone);
  return phone;
};

journey('the history tells every step, and only a review reads "Rejected"', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const match = await tom.correct(await maya.record(tom));
  const toms = await lookingAt(scene, tom, match);
  await toms.tap('Withdraw correction');
  await toms.sees('Pending · waiting for you');

  const rejected = await maya.reject(await tom.correct(await tom.match(match)));
  await toms.sees(/^Maya Lind did not take your correction/);
  await maya.edit(await tom.correct(rejected, { opponent_games: 2 }), { opponent_games: 2 });
  await toms.sees('Maya Lind changed the match to what you suggested.');
  await toms.loses(/did not take/);
  await toms.sees('Score was Maya Lind 3, Tom Berg 1. Changed to: Maya Lind 3, Tom Berg 2.');
  await toms.tap('I have seen the change');
  await toms.tap('Approve');
  await toms.sees('Validated');

  const steps = await toms.text(/ by (you|Maya Lind) · \d/).allInnerTexts();
  assert.deepEqual(
    steps.map(step => step.replace(/ · \d.*/, '')),
    [
      'Recorded by Maya Lind',
      'Withdrawn · suggested by you',
      'Rejected · suggested by you',
      'Taken up in an edit · suggested by you',
      'Edited by Maya Lind',
      'Approved by you',
    ],
  );
});

journey('a correction that is withdrawn under review says so', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const match = await tom.correct(await maya.record(tom));
  const mayas = await lookingAt(scene, maya, match);
  await mayas.tap('Review correction');
  await mayas.offers('Accept');
  await tom.correct(await tom.withdraw(match), { opponent_games: 0 });
  await mayas.sees('This correction was withdrawn');
  await mayas.lacks('Accept');
});

journey('a declined match waits for its recorder until it is kept', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  await tom.decline(await maya.record(tom));
  const mayas = await scene.phoneOf(maya);
  await mayas.sees('Waiting for you');
  await moves.openMatch(mayas, 'declined by Tom Berg');
  await mayas.sees("Tom Berg says they didn't play this");
  await mayas.tap('Keep it in my record');
  await mayas.sees(/and you kept it/);
  await moves.goBack(mayas);
  await moves.atHome(mayas);
  await mayas.loses('Waiting for you');
});

journey('a blocked recorder moves a wrongly addressed match to the right player', async scene => {
  const [maya, tom, right] = await scene.players('Maya Lind', 'Tom Berg', 'Tomas Borg');
  const match = await maya.record(tom);
  await ok(tom.put(`/blocks/${maya.id}`, { decline_pending: true }));
  const mayas = await lookingAt(scene, maya, match);
  await mayas.tap('Edit');
  await moves.chooseOpponent(mayas, 'Tomas Borg');
  await mayas.tap('Save');
  await mayas.sees('Pending · waiting for Tomas Borg');
  assert.equal((await right.matches()).length, 1);
});

journey('on a small screen, a change is brought into view as Approve goes', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const match = await maya.record(tom);
  const toms = await lookingAt(scene, tom, match, LARGE_TEXT);
  await toms.control('Approve').scrollIntoViewIfNeeded();
  await maya.edit(match, { opponent_games: 0 });

  await toms.lacks('Approve');
  await eventually(async () => {
    const { y } = await toms.text('This match has changed').boundingBox();
    assert.ok(y > 0 && y < LARGE_TEXT.viewport.height / 2, `The notice is at ${y}.`);
  });
});

journey('two players of one name are told apart wherever their match names them', async scene => {
  const [first, second] = await scene.players('Omar Haddad', 'Omar Haddad');
  const match = await second.correct(await first.record(second));
  const phone = await lookingAt(scene, first, match);
  await phone.sees('Omar Haddad (you) vs Omar Haddad');
  await phone.sees(/^Score was Omar Haddad \(you\) 3, Omar Haddad 1\./);
  await phone.tap('Review correction');
  const proposed = await phone.role('heading', 'Proposed').locator('../..').innerText();
  assert.match(proposed, /Omar Haddad \(you\)\n2\nOmar Haddad\n3/);
});

journey('a link to a match that the phone has yet to hear of is not called dead', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const toms = await scene.phoneOf(tom);
  await toms.offers('Record your first match');
  const reconnect = await loseSignal(toms);
  await toms.open(`match/${(await maya.record(tom)).id}`);
  await toms.sees("Couldn't load this match");
  await reconnect();
  await toms.offers('Approve');
});
