// Every role, in every state of a match, tries every action. The expectations are written out here
// rather than read from rules/, so that a slip in that table shows.

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { assertInvariants } from './support/invariants.js';
import { ok, resultOf } from './support/players.js';
import { refused, useServer } from './support/suite.js';

// Each match has had a correction rejected, so that there is always one to accept or reject.
const STATES = {
  pending: match => match,
  disputed: (match, { opponent }) => opponent.correct(match),
  declined: (match, { opponent }) => opponent.decline(match),
  approved: (match, { opponent }) => opponent.approve(match),
  accepted: async (match, { recorder, opponent }) => recorder.accept(await opponent.correct(match)),
};

const ACTIONS = {
  view: (player, { id }) => player.get(`/matches/${id}`),
  read: (player, { id }) => player.post(`/matches/${id}/read`),
  approve: (player, { id, version }) => player.post(`/matches/${id}/approve`, { version }),
  correct: (player, match) =>
    player.post(`/matches/${match.id}/corrections`, {
      ...resultOf(match),
      version: match.version,
      played_on: '2020-02-29',
    }),
  decline: (player, { id }) => player.post(`/matches/${id}/decline`),
  undecline: (player, { id }) => player.delete(`/matches/${id}/decline`),
  accept: (player, match) => player.post(`/corrections/${match.corrections.at(-1).id}/accept`),
  reject: (player, match) => player.post(`/corrections/${match.corrections.at(-1).id}/reject`),
  edit: (player, { id, version }) =>
    player.patch(`/matches/${id}`, { version, played_on: '2021-01-01' }),
  delete: (player, { id }) => player.delete(`/matches/${id}`),
};

// By state, in the order of STATES: the status afterwards, "same" for a repeat, or the refusal.
const OUTCOMES = {
  opponent: {
    approve: 'approved approved approved same wrong_status',
    correct: 'disputed wrong_status disputed wrong_status wrong_status',
    decline: 'pending pending same wrong_status wrong_status',
    undecline: 'same same pending wrong_status wrong_status',
  },
  recorder: {
    accept: 'stale_version approved stale_version stale_version same',
    reject: 'same pending same same stale_version',
    edit: 'pending pending pending wrong_status wrong_status',
    delete: 'gone gone gone wrong_status wrong_status',
  },
};

// With the other player deleted, in a match that was disputed until then.
const FROZEN_OUTCOMES = {
  opponent: { approve: 'frozen', correct: 'frozen', decline: 'pending', undecline: 'same' },
  recorder: { accept: 'stale_version', reject: 'stale_version', edit: 'frozen', delete: 'gone' },
};

const REFUSALS = {
  not_found: 404,
  wrong_role: 403,
  wrong_status: 409,
  stale_version: 409,
  frozen: 409,
};

const outcomeOf = (role, action, listed) => {
  if (role === 'outsider') return 'not_found';
  return ['view', 'read'].includes(action) ? 'same' : (listed ?? 'wrong_role');
};

describe('who may do what', () => {
  const server = useServer();

  const setUp = async state => {
    const [recorder, opponent, outsider] = await server.players('Rae', 'Omar', 'Otto');
    const cast = { recorder, opponent, outsider };
    const match = await recorder.reject(await opponent.correct(await recorder.record(opponent)));
    return { cast, match: await STATES[state](match, cast) };
  };

  const check = async (reply, outcome, before, witness) => {
    if (outcome in REFUSALS) await refused(reply, REFUSALS[outcome], outcome);
    else await ok(reply);

    const after = await witness.get(`/matches/${before.id}`);
    if (outcome === 'gone') assert.equal(after.status, 404);
    else if (outcome === 'same' || outcome in REFUSALS) assert.deepEqual(after.body, before);
    else assert.deepEqual([after.body.status, after.body.version], [outcome, before.version + 1]);
  };

  for (const [action, attempt] of Object.entries(ACTIONS)) {
    for (const role of ['recorder', 'opponent', 'outsider']) {
      for (const [index, state] of Object.keys(STATES).entries()) {
        const outcome = outcomeOf(role, action, OUTCOMES[role]?.[action]?.split(' ')[index]);
        test(`${role}, ${state}, ${action}: ${outcome}`, async () => {
          const { cast, match } = await setUp(state);
          await check(await attempt(cast[role], match), outcome, match, cast.recorder);
        });
      }

      const outcome = outcomeOf(role, action, FROZEN_OUTCOMES[role]?.[action]);
      test(`${role}, frozen, ${action}: ${outcome}`, async () => {
        const { cast, match } = await setUp('disputed');
        const [leaver, survivor] =
          role === 'recorder' ? [cast.opponent, cast.recorder] : [cast.recorder, cast.opponent];
        await ok(leaver.delete('/account'));
        const frozen = await survivor.match(match);
        await check(await attempt(cast[role], frozen), outcome, frozen, survivor);
      });
    }
  }

  test('all of that leaves the database sound', () => assertInvariants(server.db));
});
