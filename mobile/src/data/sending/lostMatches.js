// A restore loses what came after the backup. The phone keeps every such match that it holds, in the
// outbox, until its player sends it again or discards it, or it comes back from another phone.

import { isDeclinedBy, recorderFirst, rivalOf, roleOf, scoreFor } from '../../../../rules/matches';
import { thunk } from '../../utils/thunk';
import { selectHistory } from '../history/historySlice';
import { itemsRemoved, selectOutbox } from '../outbox/outboxSlice';
import { nameRemembered } from '../players/playersSlice';
import { selectPlayerId, selectProfile } from '../session/sessionSlice';
import { selectSeenVenues } from '../venues/venuesSlice';
import { bodyOf, enqueue, forgetUnneededNames } from './queue';

export const LOST_BY_SERVER = 'lost_by_server';

const MESSAGES = {
  own: 'The server lost this match in a restore.',
  approved: 'The server lost your opponent’s record of this match. This copy is in your name.',
  unapproved: 'The server lost this result before you had approved it. This copy is in your name.',
};

const MATCHES_PER_PAGE = 500;
const TAIL_DIGITS = 12;

/** The id under which a player sends a match that another account recorded. Any phone can tell it. */
const copyId = (matchId, playerId) => {
  const tailOf = id => parseInt(id.slice(-TAIL_DIGITS), 16);
  const tail = (tailOf(matchId) + tailOf(playerId)) % 16 ** TAIL_DIGITS;
  return matchId.slice(0, -TAIL_DIGITS) + tail.toString(16).padStart(TAIL_DIGITS, '0');
};

const originOf = ({ status }, role) => {
  if (role === 'recorder') return 'own';
  return status === 'approved' ? 'approved' : 'unapproved';
};

/** A match as its player would record it. */
const entryOf = (match, playerId, listedIds) => {
  const role = roleOf(match, playerId);
  const rival = rivalOf(match, playerId);
  const games = recorderFirst('recorder', scoreFor(role, match));
  return {
    body: bodyOf({ ...match, ...games, opponent_id: rival.id }),
    // Its venue is resent too. One not seen in the shared list may be an import's, and stays private.
    venue: listedIds.has(match.venue_id) ? match.venue : { ...match.venue, listed: false },
    rivalName: rival.id && !rival.deleted ? rival.display_name : null,
    recorderId: match.recorder_id,
    origin: originOf(match, role),
  };
};

const idsOf = list => new Set(list.map(({ id }) => id));

const entriesOf = (matches, state) => {
  const me = selectPlayerId(state);
  const listedIds = idsOf(selectSeenVenues(state));
  return matches
    .filter(match => !isDeclinedBy(match, me))
    .map(match => entryOf(match, me, listedIds));
};

const hold = (tools, entries) => {
  const me = selectPlayerId(tools.getState());
  const queued = idsOf(selectOutbox(tools.getState()));
  const names = new Map(entries.map(({ body, rivalName }) => [body.opponent_id, rivalName]));
  for (const [id, name] of names) {
    if (name) tools.dispatch(nameRemembered({ id, display_name: name }));
  }

  const drafts = new Map();
  for (const { body, venue, recorderId, origin } of [...entries].reverse()) {
    const id = recorderId === me ? body.id : copyId(body.id, me);
    if (queued.has(id)) continue;
    // To send a result is to vouch for it, so an unapproved one never goes with the rest.
    const held = {
      code: LOST_BY_SERVER,
      message: MESSAGES[origin],
      unapproved: origin === 'unapproved',
    };
    drafts.set(id, { id, kind: 'match', body: { ...body, id }, venue, held, lostId: body.id });
  }
  return enqueue(tools, [...drafts.values()]);
};

/** Keeps matches that a restored server no longer has. */
export const holdLostMatches = thunk('outbox/holdLost', async (matches, tools) => {
  await hold(tools, entriesOf(matches, tools.getState()));
});

/**
 * A phone that a restore has signed out cannot ask what was lost, so it keeps its whole history for
 * the next sign-in. The address is for a player whose account went too, and who signs up again.
 */
export const setHistoryAside = thunk('outbox/setHistoryAside', async (_, tools) => {
  const state = tools.getState();
  if (!selectProfile(state)) return;
  const { id: me, email } = selectProfile(state);
  const entries = entriesOf(selectHistory(state), state);
  const pageCount = Math.max(1, Math.ceil(entries.length / MATCHES_PER_PAGE));
  const pages = Array.from({ length: pageCount }, (__, page) => ({
    id: `history-${me}-${state.history.sync}-${page}`,
    kind: 'history',
    email,
    entries: entries.slice(page * MATCHES_PER_PAGE, (page + 1) * MATCHES_PER_PAGE),
    held: { code: 'set_aside' },
  }));
  await enqueue(tools, pages);
});

const takeBackHistory = async tools => {
  const state = tools.getState();
  const { id: me, email } = selectProfile(state);
  const pages = state.outbox.items.filter(
    item => item.kind === 'history' && (item.owner === me || item.email === email),
  );
  if (pages.length === 0) return;

  const lostAccounts = pages.map(({ owner }) => owner).filter(owner => owner !== me);
  const inherited = state.outbox.items.filter(({ owner }) => lostAccounts.includes(owner));
  const unsent = inherited
    .filter(({ kind }) => kind === 'match')
    .map(({ body, venue, held }) => ({
      body,
      venue,
      origin: held?.unapproved ? 'unapproved' : 'own',
    }));
  const onServer = idsOf(selectHistory(state));
  const lost = pages.flatMap(page => page.entries).filter(({ body }) => !onServer.has(body.id));

  await hold(tools, [...unsent, ...lost]);
  tools.dispatch(itemsRemoved([...pages, ...inherited].map(({ id }) => id)));
};

/**
 * For a history that is level with the server's: finds what was lost from one that was set aside, and
 * lets go of the lost matches that the server has again, from either player.
 */
export const settleLostMatches = thunk('outbox/settleLost', async (_, tools) => {
  await takeBackHistory(tools);
  const state = tools.getState();
  const lost = selectOutbox(state).filter(({ held }) => held?.code === LOST_BY_SERVER);
  if (lost.length === 0) return;

  const onServer = idsOf(selectHistory(state));
  const isBack = ({ id, lostId = id, body: { opponent_id: rivalId } }) =>
    [id, lostId, rivalId && copyId(lostId, rivalId)].some(each => onServer.has(each));
  tools.dispatch(itemsRemoved(lost.filter(isBack).map(({ id }) => id)));
  forgetUnneededNames(tools);
});
