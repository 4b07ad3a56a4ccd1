import { MAX_LINKED_AT_ONCE } from '../../../../rules/schemas/guests';
import { syncHistory } from '../../data/sync/historySync';
import { thunk } from '../../utils/thunk';

export const linkMatches = thunk('guests/link', async ({ playerId, ids }, { api, dispatch }) => {
  for (let start = 0; start < ids.length; start += MAX_LINKED_AT_ONCE) {
    const batch = ids.slice(start, start + MAX_LINKED_AT_ONCE);
    await api.guests.link({ opponent_id: playerId, match_ids: batch });
  }
  await dispatch(syncHistory());
});
