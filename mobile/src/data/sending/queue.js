import { ENTRY_FIELDS, rivalOf } from '../../../../rules/matches';
import { backOff } from '../../utils/backOff';
import {
  selectClaimedId,
  selectFailedSends,
  selectOffline,
  selectSyncFailed,
  sendingDelayed,
  sendingResumed,
} from '../connection/connectionSlice';
import { selectHistory } from '../history/historySlice';
import { itemsPut, itemsRemoved, selectItem, selectOutbox } from '../outbox/outboxSlice';
import { namesNarrowed } from '../players/playersSlice';
import { reportBug } from '../requests/reportBug';
import { selectPlayerId } from '../session/sessionSlice';
import { deliver } from './delivery';
import { rereadOutbox } from './rereadOutbox';

const RETRY_MS = { first: 4000, longest: 20000 };
const TOO_MANY_REQUESTS = 429;

export const bodyOf = entry => ({
  ...Object.fromEntries(['id', ...ENTRY_FIELDS].map(field => [field, entry[field] ?? null])),
  ...(entry.distinct_from?.length > 0 && { distinct_from: entry.distinct_from }),
});

/** A name is kept while a queued match needs it, unless its player is known to have left. */
export const forgetUnneededNames = ({ dispatch, getState }) => {
  const state = getState();
  const outbox = selectOutbox(state);
  // An edit that is refused goes back to an earlier version.
  const versions = outbox.flatMap(({ body, earlier = [] }) => [body, ...earlier]);
  const needed = new Set(versions.map(body => body?.opponent_id));
  if (outbox.some(({ held }) => held?.code === 'opponent_unavailable')) {
    for (const match of selectHistory(state)) {
      const { id, deleted } = rivalOf(match, selectPlayerId(state));
      if (deleted) needed.delete(id);
    }
  }
  dispatch(namesNarrowed([...needed]));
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

/** False once the item has been edited or discarded, in this tab or another. */
const isCurrent = async (item, { dispatch, getState }) => {
  await dispatch(rereadOutbox([item.id]));
  return selectItem(getState(), item.id) === item;
};

/** Sends one item. A refusal is kept on it; any other failure is thrown. */
const send = async (item, tools) => {
  let held;
  try {
    await deliver[item.kind](item, tools);
  } catch (error) {
    if (!error.final) throw error;
    const { status, code, message, field } = error;
    held = { status, code, message, field };
  }
  // Changed in flight: the newer item still has to go.
  if (!(await isCurrent(item, tools))) return;
  tools.dispatch(held ? itemsPut([{ ...item, held }]) : itemsRemoved([item.id]));
  forgetUnneededNames(tools);
};

/** Whether the next item would only meet the same. */
const stopsTheQueue = (error, state) =>
  error.refused || error.abandoned || error.status === TOO_MANY_REQUESTS || selectSyncFailed(state);

/**
 * One pass through the queue: in order, one at a time, and past an item that fails. An item that a
 * form has claimed is sent only as `ownId`. Resolves to the errors met, by their items' ids.
 */
export const drain = (tools, ownId) =>
  tools.outboxMutex(async () => {
    const { dispatch, getState } = tools;
    const errors = new Map();
    const isDue = ({ id, held, body }) =>
      !held &&
      !errors.has(id) &&
      !errors.has(body?.venue_id) &&
      (id === ownId || id !== selectClaimedId(getState()));

    await dispatch(rereadOutbox());
    while (!selectOffline(getState())) {
      const item = selectOutbox(getState()).find(isDue);
      if (!item) break;
      try {
        if (await isCurrent(item, tools)) await send(item, tools);
      } catch (error) {
        reportBug(error);
        errors.set(item.id, error);
        if (stopsTheQueue(error, getState())) break;
      }
    }

    if (selectOutbox(getState()).every(({ held }) => held)) dispatch(sendingResumed());
    else if (errors.size > 0) {
      dispatch(sendingDelayed(Date.now() + backOff(selectFailedSends(getState()) + 1, RETRY_MS)));
    }
    return errors;
  });
