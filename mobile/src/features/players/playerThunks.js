import { thunk } from '../../utils/thunk';
import { syncHistory } from '../matches/historySync';
import { blockedReceived } from './playersSlice';

export const searchPlayers = thunk(
  'players/search',
  async (query, { api }) => (await api.players.search(query)).players,
);

export const loadBlocked = thunk('players/loadBlocked', async (_, { api, dispatch }) => {
  const { players } = await api.players.blocked();
  dispatch(blockedReceived(players.map(({ id }) => id)));
  return players;
});

export const blockPlayer = thunk('players/block', async ({ id, decline }, { api, dispatch }) => {
  await api.players.block(id, { decline_pending: decline });
  await Promise.all([dispatch(loadBlocked()), dispatch(syncHistory())]);
});

export const unblockPlayer = thunk('players/unblock', async (id, { api, dispatch }) => {
  await api.players.unblock(id);
  await dispatch(loadBlocked());
});
