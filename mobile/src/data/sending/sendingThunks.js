import { ApiError } from '../../api/ApiError';
import { thunk } from '../../utils/thunk';
import { selectOffline } from '../connection/connectionSlice';
import { selectHistory } from '../history/historySlice';
import { itemsRemoved, matchRecorded, selectItem, selectOutbox } from '../outbox/outboxSlice';
import { nameRemembered } from '../players/playersSlice';
import { selectStoredMatch } from '../timeline/timeline';
import { sameEntry } from './delivery';
import { bodyOf, drain, enqueue, forgetUnneededNames } from './queue';

export const sendOutbox = thunk('outbox/send', async (_, tools) => {
  await drain(tools);
});

/** As `sendOutbox`, for a player who has asked and wants to hear if it failed. */
export const sendOutboxNow = thunk('outbox/sendNow', async (_, tools) => {
  const [error] = (await drain(tools)).values();
  if (error && !error.unanswered) throw error;
});

/**
 * With no answer the item simply stays queued. A refusal takes it back and is thrown, so that the
 * form stays. So is a server error, but that leaves the item queued: it may have arrived.
 */
const enqueueAndSend = async (tools, draft, isFormOpen = () => true) => {
  const takeBack = await enqueue(tools, [draft]);
  if (selectOffline(tools.getState())) return;
  const errors = await drain(tools, draft.id);
  const signedOut = [...errors.values()].find(error => error.signedOut);
  if (signedOut) throw signedOut;
  const item = selectItem(tools.getState(), draft.id);
  const error = item?.held ? new ApiError(item.held) : errors.get(draft.id);
  if (!item || !error || error.unanswered || !isFormOpen()) return;
  if (error.refused) takeBack();
  throw error;
};

/** What has gone before this version of a match. Any of it may be what the server holds. */
const revisionOf = (state, body) => {
  const queued = selectItem(state, body.id);
  if (!queued?.body) return { revised: Boolean(selectStoredMatch(state, body.id)) };
  const { revised, seenVersion, earlier } = queued;
  if (sameEntry(queued.body, body)) return { revised, seenVersion, earlier };
  return { revised: true, seenVersion, earlier: [...(earlier ?? []), queued.body] };
};

/** Saves a new match, or a new version of one that is still queued, to send now or `later`. */
export const saveMatch = thunk('outbox/saveMatch', async ({ entry, later, isFormOpen }, tools) => {
  const { id, rival, venue } = entry;
  const body = bodyOf(entry);
  const draft = { id, kind: 'match', body, venue, ...revisionOf(tools.getState(), body) };
  if (rival.id && !rival.unnamed) tools.dispatch(nameRemembered(rival));
  if (!draft.revised) tools.dispatch(matchRecorded());
  const saving = later ? enqueue(tools, [draft]) : enqueueAndSend(tools, draft, isFormOpen);
  await saving.finally(() => forgetUnneededNames(tools));
});

/** A venue that is `forMatch` goes with the match. A `revised` one may have been sent before. */
export const saveVenue = thunk(
  'outbox/saveVenue',
  async ({ forMatch, revised, ...venue }, tools) => {
    const draft = { id: venue.id, kind: 'venue', body: venue, forMatch, revised };
    await enqueueAndSend(tools, draft).catch(error => {
      // A server in trouble must not keep the match from being recorded.
      if (!(forMatch && error.unknown)) throw error;
    });
  },
);

/** Takes back a venue that was added for a match, unless a queued match names it. */
export const dropUnusedVenue = thunk('outbox/dropVenue', (id, { dispatch, getState }) => {
  const named = selectOutbox(getState()).some(({ body }) => body?.venue_id === id);
  if (selectItem(getState(), id)?.forMatch && !named) dispatch(itemsRemoved([id]));
});

export const discardMatch = thunk('outbox/discard', async (id, tools) => {
  const { dispatch, getState } = tools;
  const venueId = selectItem(getState(), id)?.body?.venue_id;
  if (selectStoredMatch(getState(), id)?.status === 'approved') dispatch(itemsRemoved([id]));
  // The phone cannot know that no send ever arrived, so the server is always told.
  else await enqueue(tools, [{ id, kind: 'deletion' }]);
  await dispatch(dropUnusedVenue(venueId));
  forgetUnneededNames(tools);
  dispatch(sendOutbox());
});

/** Gives up a queued edit, which leaves the match as the server has it. */
export const dropEdit = thunk('outbox/dropEdit', (id, tools) => {
  tools.dispatch(itemsRemoved([id]));
  forgetUnneededNames(tools);
});

/** Sends a queued edit whose player has now seen this `version` of the match. */
export const insistOnEdit = thunk('outbox/insist', async ({ id, version }, tools) => {
  const { held, order, ...item } = selectItem(tools.getState(), id);
  await enqueue(tools, [{ ...item, seenVersion: version }]);
  await drain(tools);
});

/** Lets go of queued matches that the feed has brought: only their replies were lost. */
export const releaseDelivered = thunk('outbox/releaseDelivered', (_, tools) => {
  const state = tools.getState();
  const waiting = selectOutbox(state).filter(({ kind, held }) => kind === 'match' && !held);
  const items = new Map(waiting.map(item => [item.id, item]));
  const delivered = selectHistory(state).filter(stored => {
    const { body, revised, earlier = [] } = items.get(stored.id) ?? {};
    if (!body || !revised) return Boolean(body);
    // An edit back to earlier values proves nothing: the history may be behind.
    return sameEntry(stored, body) && !earlier.some(sent => sameEntry(sent, body));
  });
  if (delivered.length > 0) tools.dispatch(itemsRemoved(delivered.map(({ id }) => id)));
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
