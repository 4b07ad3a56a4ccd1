import { nameRemembered, selectUnsentNames } from '../data/players/playersSlice';
import { rereadOutbox } from '../data/sending/rereadOutbox';
import { selectPlayerId } from '../data/session/sessionSlice';
import { otherTabs } from '../services/tabs';

const missingFrom = (items, others) => {
  const present = new Set(others);
  return items.filter(item => !present.has(item)).map(({ id }) => id);
};

const shareOf = state => ({ playerId: selectPlayerId(state), items: state.outbox.items });

/** Keeps the tabs of one browser on one sign-in and one queue. */
export const followOtherTabs = ({ dispatch, getState, subscribe }, flushStorage) => {
  if (!otherTabs) return;

  let told = shareOf(getState());
  subscribe(async () => {
    const state = getState();
    const { playerId, items } = shareOf(state);
    if (items === told.items && playerId === told.playerId) return;
    const ids = [
      ...new Set([...missingFrom(told.items, items), ...missingFrom(items, told.items)]),
    ];
    told = { playerId, items };
    await flushStorage();
    otherTabs.tell({ playerId, ids, names: selectUnsentNames(state) });
  });

  otherTabs.listen(({ playerId, ids, names }) => {
    if (playerId && playerId !== selectPlayerId(getState())) return otherTabs.rejoin();
    for (const [id, name] of Object.entries(names)) {
      dispatch(nameRemembered({ id, display_name: name }));
    }
    return dispatch(rereadOutbox(ids));
  });
};
