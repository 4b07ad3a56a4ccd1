import { thunk } from '../../utils/thunk';
import { blockedReceived, unavailableReceived } from './playersSlice';

export const searchPlayers = thunk(
  'players/search',
  async (query, { api }) => (await api.players.search(query)).players,
);

export const loadBlocked = thunk('players/loadBlocked', async (_, { api, dispatch }) => {
  const { players } = await api.players.blocked();
  dispatch(blockedReceived(players.map(({ id }) => id)));
  return players;
});

/** Learns which past opponents can no longer be named, so that no picker offers them, offline too. */
export const loadUnavailable = thunk('players/loadUnavailable', async (_, { api, dispatch }) => {
  dispatch(unavailableReceived((await api.players.unavailable()).ids));
});
