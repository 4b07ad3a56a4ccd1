import { isFrozen } from '../../../../rules/actions';
import { ENTRY_FIELDS } from '../../../../rules/matches';
import { ApiError } from '../../api/ApiError';
import { thunk } from '../../utils/thunk';
import { selectPlayerId } from '../account/sessionSlice';
import { selectHistory } from '../matches/historySlice';
import { nameRemembered, namesNarrowed } from '../players/playersSlice';
import { selectOffline, sendingDelayed, sendingResumed } from '../sync/connectionSlice';
import { deliver } from './delivery';
import { itemsPut, itemsRemoved, selectItem, selectOutbox } from './outboxSlice';

export const LOST_BY_SERVER = 'lost_by_server';

const bodyOf = entry =>
  Object.fromEntries(['id', ...ENTRY_FIELDS].map(field => [field, entry[field] ?? null]));

const forgetUnneededNames = ({ dispatch, getState }) => {
  // An unavailable player may have deleted their account, so their name goes too.
  const waiting = selectOutbox(getState()).filter(
    ({ held }) => held?.code !== 'opponent_unavailable',
  );
  dispatch(namesNarrowed(waiting.map(({ body }) => body?.opponent_id)));
};

/** Puts items at the back of the queue and on disk, or fails. Returns a way to take them back. */
const enqueue = async ({ dispatch, getState, outboxWritten }, drafts) => {
  const state = getState();
  const before = drafts.map(({ id }) => selectItem(state, id)).filter(Boolean);
  const lastOrder = state.outbox.items.at(-1)?.order ?? 0;
  const items = drafts.map((draft, index) => ({
    owner: selectPlayerId(state),
    order: lastOrder + index + 1,
    queued_at: new Date().toISOString(),
    ...draft,
  }));
  const takeBack = () => {
    dispatch(itemsRemoved(items.map(({ id }) => id)));
    dispatch(itemsPut(before));
  };
  dispatch(itemsPut(items));
  try {
    await outboxWritten();
  } catch (error) {
    takeBack();
    throw error;
  }
  return takeBack;
};

/** Sends one item. A refusal is kept on it; any other failure is thrown. */
const send = async (item, tools) => {
  const { dispatch, getState } = tools;
  let held;
  try {
    await deliver[item.kind](item, tools);
  } catch (error) {
    if (!error.final) throw error;
    const { status, code, message, field } = error;
    held = { status, code, message, field };
  }
  // Edited or discarded in flight: the newer item still has to go.
  if (selectItem(getState(), item.id) !== item) return;
  dispatch(held ? itemsPut([{ ...item, held }]) : itemsRemoved([item.id]));
  forgetUnneededNames(tools);
};

/** Sends in order, one at a time. Resolves to `{ id, error }` if an item stopped the queue. */
const drain = tools =>
  tools.outboxLane(async () => {
    const { dispatch, getState } = tools;
    for (;;) {
      const item = selectOutbox(getState()).find(({ held }) => !held);
      if (!item || selectOffline(getState())) return null;
      try {
        await send(item, tools);
        dispatch(sendingResumed());
      } catch (error) {
        dispatch(sendingDelayed(Date.now()));
        return { id: item.id, error };
      }
    }
  });

export const sendOutbox = thunk('outbox/send', (_, tools) => drain(tools));

/**
 * With no answer the item stays queued. On a refusal or a server error it is taken back and the
 * error thrown, so that the form stays, unless the player has left the form meanwhile.
 */
const enqueueAndSend = async (tools, draft, isFormOpen = () => true) => {
  const takeBack = await enqueue(tools, [draft]);
  if (selectOffline(tools.getState())) return;
  const stopped = await drain(tools);
  const held = selectItem(tools.getState(), draft.id)?.held;
  const error = held ? new ApiError(held) : stopped?.id === draft.id && stopped.error;
  if (stopped?.error.signedOut) throw stopped.error;
  if (!error || error.unanswered || !isFormOpen()) return;
  takeBack();
  throw error;
};

/** Saves a new match, or a new version (`revised`) of one that may have been sent before. */
export const saveMatch = thunk('outbox/saveMatch', ({ entry, revised, isFormOpen }, tools) => {
  const { id, rival, venue } = entry;
  if (rival.id && !rival.unnamed) tools.dispatch(nameRemembered(rival));
  const draft = { id, kind: 'match', body: bodyOf(entry), venue, revised };
  return enqueueAndSend(tools, draft, isFormOpen).finally(() => forgetUnneededNames(tools));
});

export const saveVenue = thunk('outbox/saveVenue', (venue, tools) =>
  enqueueAndSend(tools, { id: venue.id, kind: 'venue', body: venue }),
);

export const discardMatch = thunk('outbox/discard', async (id, tools) => {
  const { dispatch, getState } = tools;
  const stored = selectHistory(getState()).find(match => match.id === id);
  if (stored?.status === 'approved') dispatch(itemsRemoved([id]));
  // The phone cannot know that no send ever arrived, so the server is always told.
  else await enqueue(tools, [{ id, kind: 'deletion' }]);
  forgetUnneededNames(tools);
  drain(tools);
});

/** Keeps matches that a restored server no longer has, until their recorder decides. */
export const holdLostMatches = thunk('outbox/holdLost', async (matches, tools) => {
  const held = { code: LOST_BY_SERVER, message: 'The server lost this match in a restore.' };
  const state = tools.getState();
  const unqueued = matches
    .filter(match => match.recorder_id === selectPlayerId(state) && !isFrozen(match))
    .filter(({ id }) => !selectItem(state, id))
    .reverse();
  for (const { opponent } of unqueued) {
    if (opponent) tools.dispatch(nameRemembered(opponent));
  }
  await enqueue(
    tools,
    unqueued.map(match => ({
      id: match.id,
      kind: 'match',
      body: bodyOf(match),
      venue: match.venue,
      held,
    })),
  );
});

/** Lets go of those that the server has after all, perhaps from the player's other phone. */
export const releaseFoundMatches = thunk('outbox/releaseFound', (_, tools) => {
  const state = tools.getState();
  const lost = selectOutbox(state).filter(({ held }) => held?.code === LOST_BY_SERVER);
  if (lost.length === 0) return;
  const onServer = new Set(selectHistory(state).map(({ id }) => id));
  tools.dispatch(itemsRemoved(lost.map(({ id }) => id).filter(id => onServer.has(id))));
  forgetUnneededNames(tools);
});

/** Sends held matches again, each behind its venue, which the server may lack as well. */
export const resendMatches = thunk('outbox/resend', async (ids, tools) => {
  const matches = ids.map(id => selectItem(tools.getState(), id));
  const venues = new Map(
    matches.map(({ venue }) => [venue.id, selectItem(tools.getState(), venue.id)?.body ?? venue]),
  );
  await enqueue(tools, [
    ...[...venues].map(([id, body]) => ({ id, kind: 'venue', body })),
    ...matches.map(({ held, order, ...item }) => item),
  ]);
  await drain(tools);
});
