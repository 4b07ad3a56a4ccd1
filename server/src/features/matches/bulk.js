// Many answers in one request. Each is bound to the version that the player saw, and one that can
// no longer be given is left out without stopping the rest. The number of statements depends on the
// players and months involved, and not on the matches.

import { sql } from 'kysely';

import { monthOf } from '../../../../rules/dates.js';
import { roleOf } from '../../../../rules/matches.js';
import { isAmong } from '../../db/id-lists.js';
import { prepared } from '../../db/prepared.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { withPlayersLocked } from '../../players/locks.js';
import { countMatch } from '../community/activity.js';
import { markMatchesRead, raiseAlerts } from '../inbox/alerts.js';
import { isApprovedAsRecorded } from './approval.js';
import { declineMatches } from './declining.js';
import { noSuchMatch, requireAllowed, requireRole, requireVersion } from './guards.js';
import { selectMatchJson } from './match-json.js';
import { closeCorrections } from './steps.js';
import { removeMatches, setStatuses } from './store.js';
import { inheritImportedRows, selectTwinsOf } from './twins.js';

const findPlayers = prepared((db, $) =>
  db
    .selectFrom('matches')
    .select(['recorder_id', 'opponent_id'])
    .where(isAmong(db, 'id', $.ids)),
);

const findJson = prepared((db, $) =>
  selectMatchJson(db, 'matches as m').where(isAmong(db, 'm.id', $.ids)),
);

const findTwinFlags = prepared((db, $) => {
  const twins = selectTwinsOf(db, {
    recorder_id: sql.ref('m.recorder_id'),
    opponent_id: sql.ref('m.opponent_id'),
    played_on: sql.ref('m.played_on'),
  });
  return db
    .selectFrom('matches as m')
    .select([
      'm.id',
      sql`exists ${twins}`.as('any'),
      sql`exists ${twins.where(sql`twin.status = 'approved'`)}`.as('validated'),
    ])
    .where(isAmong(db, 'm.id', $.ids));
});

const findDeleted = prepared((db, $) =>
  db
    .selectFrom('deleted_matches')
    .select(['id', 'recorder_id'])
    .where(isAmong(db, 'id', $.ids)),
);

const idsOf = matches => matches.map(({ id }) => id);

const byId = rows => new Map(rows.map(row => [row.id, row]));

const groupBy = (items, keyOf) => {
  const groups = new Map(items.map(item => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item)).push(item);
  return groups;
};

const findOwn = async ({ trx, actorId }, ids) =>
  (await findJson(trx, { ids: JSON.stringify(ids) }))
    .map(row => JSON.parse(row.json))
    .filter(match => roleOf(match, actorId));

/** In the order of the tally's rows, so that two requests cannot wait for each other. */
const countAll = async ({ trx, players }, matches) => {
  const countryOf = match => players.get(match.recorder_id).country;
  const tallies = groupBy(matches, match => monthOf(match.played_on) + countryOf(match));
  for (const key of [...tallies.keys()].sort()) {
    const counted = tallies.get(key);
    await countMatch(trx, countryOf(counted[0]), counted[0].played_on, counted.length);
  }
};

const carryOut = async (change, { approve = [], decline = [], replace = [] }) => {
  await inheritImportedRows(change.trx, replace);
  const copies = replace.map(([, copy]) => copy);
  for (const [opponentId, matches] of groupBy(copies, match => match.opponent_id)) {
    await removeMatches(change, opponentId, idsOf(matches));
  }
  for (const [recorderId, matches] of groupBy(decline, match => match.recorder_id)) {
    await declineMatches(change, recorderId, matches);
  }
  await closeCorrections(change.trx, approve, 'approval');
  for (const [recorderId, matches] of groupBy(approve, match => match.recorder_id)) {
    await setStatuses(change, recorderId, idsOf(matches), { status: 'approved', declined: false });
    await raiseAlerts(change, recorderId, idsOf(matches), 'approved');
  }
  await markMatchesRead(change.trx, change.actorId, idsOf(approve));
  await countAll(change, approve);
};

/**
 * `items` are lists of `{ id, version }`. `judge(item, facts)` throws a Refusal, or returns the
 * match to `approve` or `decline` for it, and the `[kept, copy]` to `replace`.
 * Returns `{ matches, removed, left_out }`.
 */
const answerAll = (db, actorId, items, judge) => {
  const named = idsOf(items.flat());
  if (new Set(named).size < named.length) throw invalid('id', 'Name each match only once.');
  const ids = JSON.stringify(named);

  const findOthers = async trx =>
    (await findPlayers(trx, { ids }))
      .filter(match => roleOf(match, actorId))
      .flatMap(match => [match.recorder_id, match.opponent_id]);

  return withPlayersLocked(db, actorId, findOthers, async change => {
    const facts = {
      actorId,
      matches: byId(await findOwn(change, named)),
      twins: byId(await findTwinFlags(change.trx, { ids })),
      deleted: byId(await findDeleted(change.trx, { ids })),
    };
    const plan = {};
    const answered = [];
    const left_out = [];
    for (const item of items) {
      try {
        for (const [step, match] of Object.entries(judge(item, facts))) {
          (plan[step] ??= []).push(match);
        }
        answered.push(...idsOf(item));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        left_out.push({ id: item[0].id, code: error.code });
      }
    }

    await carryOut(change, plan);
    const matches = byId(await findOwn(change, answered));
    const removed = answered.filter(id => !matches.has(id));
    return { matches: [...matches.values()], removed, left_out };
  });
};

const requireKnown = ({ matches }, { id }) => {
  if (!matches.has(id)) throw noSuchMatch();
  return matches.get(id);
};

const requireAsSeen = (action, match, seen, { actorId }) => {
  requireAllowed(action, match, actorId);
  requireVersion(match, seen.version);
  return match;
};

const judgeApproval = ([seen], facts) => {
  const match = requireKnown(facts, seen);
  requireRole('approve', match, facts.actorId);
  if (isApprovedAsRecorded(match)) return {};
  requireAsSeen('approve', match, seen, facts);
  if (facts.twins.get(match.id).any) throw new Refusal('possible_duplicate');
  return { approve: match };
};

/** Approves each of `matches`, given as `{ id, version }`, that is unchanged and has no twin. */
export const approveMatches = (db, actorId, matches) =>
  answerAll(
    db,
    actorId,
    matches.map(match => [match]),
    judgeApproval,
  );

const judgePair = ([keep, drop], facts) => {
  const kept = requireKnown(facts, keep);
  const isValidated = kept.status === 'approved';
  if (isValidated && facts.deleted.get(drop.id)?.recorder_id === kept.opponent_id) return {};

  const copy = requireKnown(facts, drop);
  if (copy.recorder_id !== kept.opponent_id || copy.opponent_id !== kept.recorder_id) {
    throw new Refusal('invalid');
  }
  if (copy.opponent_id === facts.actorId) {
    if (!isValidated) throw new Refusal('wrong_role');
    return copy.declined ? {} : { decline: requireAsSeen('decline', copy, drop, facts) };
  }

  const replace = [kept, requireAsSeen('delete', copy, drop, facts)];
  if (isValidated) return { replace };
  if (facts.twins.get(kept.id).validated) throw new Refusal('possible_duplicate');
  return { replace, approve: requireAsSeen('approve', kept, keep, facts) };
};

/**
 * "Same match" for each of `pairs`: `keep` is approved, unless it is already, and `drop` is deleted
 * if the actor recorded it and declined if not.
 */
export const settleTwins = (db, actorId, pairs) =>
  answerAll(
    db,
    actorId,
    pairs.map(({ keep, drop }) => [keep, drop]),
    judgePair,
  );
