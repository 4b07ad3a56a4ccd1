import { loadBlocked } from '../../data/players/playerThunks';
import { syncHistory } from '../../data/sync/historySync';
import { thunk } from '../../utils/thunk';

export const blockPlayer = thunk('blocks/block', async ({ id, decline }, { api, dispatch }) => {
  await api.players.block(id, { decline_pending: decline });
  await Promise.all([dispatch(loadBlocked()), dispatch(syncHistory())]);
});

export const unblockPlayer = thunk('blocks/unblock', async (id, { api, dispatch }) => {
  await api.players.unblock(id);
  await dispatch(loadBlocked());
});
