import { blockedReceived, selectBlockedIds } from '../../data/players/playersSlice';
import { loadBlocked } from '../../data/players/playerThunks';
import { findOut } from '../../data/requests/findOut';
import { syncHistory } from '../../data/sync/historySync';
import { thunk } from '../../utils/thunk';

const setBlocked = async (tools, id, blocked, write) => {
  const { dispatch, getState } = tools;
  await findOut(tools, write, {
    refresh: () => dispatch(loadBlocked()).unwrap(),
    selectDone: state => selectBlockedIds(state).includes(id) === blocked,
  });
  const others = selectBlockedIds(getState()).filter(other => other !== id);
  dispatch(blockedReceived(blocked ? [...others, id] : others));
};

export const blockPlayer = thunk('blocks/block', async ({ id, decline }, tools) => {
  await setBlocked(tools, id, true, () =>
    tools.api.players.block(id, { decline_pending: decline }),
  );
  if (decline) await tools.dispatch(syncHistory());
});

export const unblockPlayer = thunk('blocks/unblock', (id, tools) =>
  setBlocked(tools, id, false, () => tools.api.players.unblock(id)),
);
