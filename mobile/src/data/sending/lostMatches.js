import { isFrozen } from '../../../../rules/actions';
import { thunk } from '../../utils/thunk';
import { selectHistory } from '../history/historySlice';
import { itemsRemoved, selectItem, selectOutbox } from '../outbox/outboxSlice';
import { nameRemembered } from '../players/playersSlice';
import { selectPlayerId } from '../session/sessionSlice';
import { bodyOf, enqueue, forgetUnneededNames } from './queue';

export const LOST_BY_SERVER = 'lost_by_server';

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
