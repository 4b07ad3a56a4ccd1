import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { assertInvariants } from './support/invariants.js';
import { ok } from './support/players.js';
import { alertKinds, idsOf, refused, times, useServer } from './support/suite.js';

const approving = (player, { id, version }, values) =>
  player.post(`/matches/${id}/approve`, { version, ...values });

const accepting = (player, match, values) =>
  player.post(`/corrections/${match.corrections.at(-1).id}/accept`, values);

const statusesOf = async player => (await player.matches()).map(({ status }) => status).sort();

describe('a match that both players recorded', () => {
  const server = useServer();

  const bothRecord = async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const anns = await ann.record(bob);
    const bobs = await bob.record(ann, { recorder_games: 1, opponent_games: 3 });
    return { ann, bob, anns, bobs };
  };

  test('is validated a second time only as a rematch', async () => {
    const { ann, bob, anns, bobs } = await bothRecord();
    await ok(approving(bob, anns));
    await refused(approving(ann, bobs), 409, 'possible_duplicate');
    await refused(approving(ann, bobs, { rematch: false }), 409, 'possible_duplicate');
    await refused(approving(ann, bobs, { rematch: 'true' }), 422, 'invalid', 'rematch');
    assert.deepEqual(await ann.match(bobs), bobs);

    await ok(approving(ann, bobs, { rematch: true }));
    await ok(approving(ann, bobs));
    assert.deepEqual(await statusesOf(bob), ['approved', 'approved']);
  });

  test('has no twin on another day, against another player or from the same side', async () => {
    const [ann, bob, cy] = await server.players('Ann', 'Bob', 'Cy');
    await ok(approving(bob, await ann.record(bob)));
    await ok(approving(bob, await ann.record(bob)));
    await ok(approving(ann, await cy.record(ann)));
    await ok(approving(ann, await bob.record(ann, { played_on: '2024-05-05' })));
  });

  test('is judged on the corrected day when a correction is accepted', async () => {
    const { ann, bob, anns, bobs } = await bothRecord();
    await ok(approving(bob, anns));
    await ok(accepting(bob, await ann.correct(bobs, { played_on: '2024-05-03' })));

    const later = await bob.record(ann, { played_on: '2024-05-09' });
    const disputed = await ann.correct(later, { played_on: anns.played_on });
    await refused(accepting(bob, disputed), 409, 'possible_duplicate');
    assert.deepEqual(await bob.match(later), disputed);
    assert.equal((await ok(accepting(bob, disputed, { rematch: true }))).status, 'approved');
  });

  test('becomes one match in one request, which is safe to repeat', async () => {
    const { ann, bob, anns, bobs } = await bothRecord();
    const { sync } = await ok(ann.get('/matches'));
    const approved = await ok(approving(bob, anns, { replaces: bobs.id }));
    assert.deepEqual(await ok(approving(bob, anns, { replaces: bobs.id })), approved);

    const news = await ok(ann.get(`/matches?since=${sync}`));
    assert.deepEqual([news.matches, news.removed], [[approved], [bobs.id]]);
    assert.deepEqual(await alertKinds(ann, anns), ['approved']);
    assert.deepEqual(await alertKinds(ann, bobs), []);
    await refused(bob.post('/matches', bobs), 409, 'id_taken');
  });

  test('replaces only an unapproved match of the caller against the same player', async () => {
    const { ann, bob, anns } = await bothRecord();
    const [cy] = await server.players('Cy');
    const deleted = await bob.record(ann);
    await ok(bob.delete(`/matches/${deleted.id}`));
    const validated = await ann.approve(await bob.record(ann, { played_on: '2024-01-01' }));
    const others = [anns, await ann.record(bob), await bob.record(cy), await bob.record('Ann')];
    others.push(await cy.record(ann));
    const before = await bob.matches();

    for (const replaces of [...idsOf(others), randomUUID(), 'mine', 7]) {
      await refused(approving(bob, anns, { replaces }), 422, 'invalid', 'replaces');
    }
    await refused(approving(bob, anns, { replaces: validated.id }), 409, 'wrong_status');
    await refused(approving(bob, anns, { replaces: deleted.id }), 409, 'stale_version');
    assert.deepEqual(await bob.matches(), before);
  });

  test('keeps the copy when the approval is refused', async () => {
    const { ann, bob, anns, bobs } = await bothRecord();
    const edited = await ann.edit(anns, { opponent_games: 0 });
    await refused(approving(bob, anns, { replaces: bobs.id }), 409, 'stale_version');
    await ann.approve(await bob.record(ann));
    await refused(approving(bob, edited, { replaces: bobs.id }), 409, 'possible_duplicate');
    assert.deepEqual(await bob.match(bobs), bobs);
  });

  test('can give way to a correction of the other copy, also when both try at once', async () => {
    const { ann, bob, anns, bobs } = await bothRecord();
    const outcomes = await Promise.allSettled([
      bob.correct(anns, { opponent_games: 2, replaces: bobs.id }),
      ann.correct(bobs, { recorder_games: 0, replaces: anns.id }),
    ]);
    assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
    assert.deepEqual(await statusesOf(ann), ['disputed']);
  });

  test('is validated once when both answer at the same moment', async () => {
    const race = async (annReplaces, bobReplaces) => {
      const { ann, bob, anns, bobs } = await bothRecord();
      const replies = await Promise.all([
        approving(ann, bobs, annReplaces ? { replaces: anns.id } : {}),
        approving(bob, anns, bobReplaces ? { replaces: bobs.id } : {}),
      ]);
      assert.equal(replies.filter(({ status }) => status === 200).length, 1);
      assert.ok(replies.every(({ status }) => status < 500));
      const wasReplaced = replies[0].status === 200 ? annReplaces : bobReplaces;
      assert.deepEqual(await statusesOf(ann), wasReplaced ? ['approved'] : ['approved', 'pending']);
    };
    await Promise.all(times(24, round => race(round % 2 === 0, round % 3 !== 0)));
    await assertInvariants(server.db);
  });

  test('remembers for the other player that they played twice', async () => {
    const { ann, bob, anns, bobs } = await bothRecord();
    await ok(approving(bob, anns, { rematch: true }));
    assert.deepEqual((await ann.match(anns)).distinct_from, [bobs.id]);
    assert.deepEqual(await ann.match(bobs), bobs);
  });

  test('takes that word without an approval too, and changes nothing else', async () => {
    const { ann, bob, anns, bobs } = await bothRecord();
    const approved = await ok(approving(bob, anns));
    const { sync } = await ok(ann.get('/matches'));
    const tell = player => player.post(`/matches/${anns.id}/rematch`, { distinct_from: [bobs.id] });
    await ok(tell(bob));
    await ok(tell(bob));

    const news = await ok(ann.get(`/matches?since=${sync}`));
    assert.deepEqual(news.matches, [{ ...approved, distinct_from: [bobs.id] }]);
    await refused(tell((await server.players('Cy'))[0]), 404, 'not_found');
  });

  test('does not stretch that word to a twin that the player had not seen', async () => {
    const { ann, bob, anns, bobs } = await bothRecord();
    const unseen = await bob.record(ann);
    await ok(approving(bob, anns, { rematch: true, distinct_from: [bobs.id] }));
    assert.deepEqual((await ann.match(anns)).distinct_from, [bobs.id]);
    const blind = { rematch: true, distinct_from: [] };
    await refused(approving(ann, unseen, blind), 409, 'possible_duplicate');
  });
});
