import { thunk } from '../../utils/thunk';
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
