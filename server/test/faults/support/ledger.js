import assert from 'node:assert/strict';

import { sql } from 'kysely';

import { assertInvariants } from '../../support/invariants.js';

// What happens to a match once it is recorded, as moves by its [recorder, opponent].
const correct = ([, opponent], match) => opponent.correct(match);
const approve = ([, opponent], match) => opponent.approve(match);
const STORIES = [
  [],
  [approve],
  [correct, ([recorder], match) => recorder.accept(match)],
  [correct, ([recorder], match) => recorder.reject(match), approve],
  [([recorder], match) => recorder.edit(match, { opponent_games: 2 }), approve],
];

/** The alerts that a match in this state has raised, if each of its actions was applied whole. */
const alertsDueTo = ({ status, corrections }) => [
  'new_result',
  ...corrections.flatMap(({ state }) => ['correction', ...(state === 'rejected' ? [state] : [])]),
  ...(status === 'approved' ? [status] : []),
];

const findAlerts = async db => {
  const kinds = new Map();
  const alerts = await db.selectFrom('alerts').select(['match_id', 'kind']).execute();
  for (const { match_id, kind } of alerts) {
    kinds.set(match_id, [...(kinds.get(match_id) ?? []), kind]);
  }
  return kinds;
};

const assertTallied = async db => {
  const { rows } = await sql`select
    (select count(*) from matches where status = 'approved') as approved,
    (select coalesce(sum(matches), 0) from activity) as tallied`.execute(db);
  assert.equal(rows[0].tallied, rows[0].approved);
};

/** Plays matches and notes each reply, to hold the server to its word afterwards. */
export const openLedger = () => {
  const acknowledged = new Map();
  const recorders = new Map();
  let stories = 0;

  const ledger = {
    writes: 0,

    /** Takes one match through its story. Rejects at the first write that fails. */
    play: async (pair, onWrite = () => {}) => {
      const [recorder, opponent] = pair;
      const story = STORIES[stories++ % STORIES.length];
      recorders.set(recorder.id, pair);
      let match;
      for (const move of [() => recorder.record(opponent), ...story]) {
        match = await move(pair, match);
        acknowledged.set(match.id, match);
        ledger.writes += 1;
        onWrite();
      }
    },

    /** Every acknowledged write is there, and those that were cut short are there whole or not at all. */
    assertHonoured: async site => {
      const stored = new Map();
      for (const [recorder, opponent] of recorders.values()) {
        const shared = (await recorder.matches()).filter(each => each.opponent_id === opponent.id);
        for (const match of shared) stored.set(match.id, match);
      }
      assert.ok(acknowledged.size > 0);
      for (const [id, told] of acknowledged) {
        assert.ok(stored.has(id), `Match ${id} was acknowledged, and is lost.`);
        // The next move may have been stored although its reply never came.
        if (stored.get(id).version !== told.version + 1) assert.deepEqual(stored.get(id), told);
      }

      await site.inspect(async db => {
        const alerts = await findAlerts(db);
        for (const [id, match] of stored) {
          assert.deepEqual(alerts.get(id)?.sort(), alertsDueTo(match).sort());
        }
        await assertInvariants(db);
        await assertTallied(db);
      });
    },
  };
  return ledger;
};

/** Each player records against the next, round the table, so that all writes contend. */
export const roundTheTable = players =>
  players.map((player, index) => [player, players[(index + 1) % players.length]]);
