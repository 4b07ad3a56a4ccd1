import { ApiError } from '../../api/ApiError';
import { thunk } from '../../utils/thunk';
import { selectOffline } from '../connection/connectionSlice';
import { selectHistory } from '../history/historySlice';
import { itemsRemoved, selectItem } from '../outbox/outboxSlice';
import { nameRemembered } from '../players/playersSlice';
import { venueAdded } from '../venues/venuesSlice';
import { bodyOf, drain, enqueue, forgetUnneededNames } from './queue';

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

export const saveVenue = thunk('outbox/saveVenue', async (venue, tools) => {
  await enqueueAndSend(tools, { id: venue.id, kind: 'venue', body: venue });
  tools.dispatch(venueAdded(venue));
});

export const discardMatch = thunk('outbox/discard', async (id, tools) => {
  const { dispatch, getState } = tools;
  const stored = selectHistory(getState()).find(match => match.id === id);
  if (stored?.status === 'approved') dispatch(itemsRemoved([id]));
  // The phone cannot know that no send ever arrived, so the server is always told.
  else await enqueue(tools, [{ id, kind: 'deletion' }]);
  forgetUnneededNames(tools);
  drain(tools);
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
