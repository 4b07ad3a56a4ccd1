import { ENTRY_FIELDS } from '../../../../rules/matches';
import { selectOffline, sendingDelayed, sendingResumed } from '../connection/connectionSlice';
import { itemsPut, itemsRemoved, selectItem, selectOutbox } from '../outbox/outboxSlice';
import { namesNarrowed } from '../players/playersSlice';
import { selectPlayerId } from '../session/sessionSlice';
import { deliver } from './delivery';

export const bodyOf = entry =>
  Object.fromEntries(['id', ...ENTRY_FIELDS].map(field => [field, entry[field] ?? null]));

export const forgetUnneededNames = ({ dispatch, getState }) => {
  // An unavailable player may have deleted their account, so their name goes too.
  const waiting = selectOutbox(getState()).filter(
    ({ held }) => held?.code !== 'opponent_unavailable',
  );
  dispatch(namesNarrowed(waiting.map(({ body }) => body?.opponent_id)));
};

/** Puts items at the back of the queue and on disk, or fails. Returns a way to take them back. */
export const enqueue = async ({ dispatch, getState, outboxWritten }, drafts) => {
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
export const drain = tools =>
  tools.outboxMutex(async () => {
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
