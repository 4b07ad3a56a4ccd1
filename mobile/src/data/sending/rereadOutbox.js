import { thunk } from '../../utils/thunk';
import { itemsReplaced } from '../outbox/outboxSlice';

/** The queue on disk is the true one. Takes in what other tabs did to these items, or to any. */
export const rereadOutbox = thunk('outbox/reread', async (ids, { dispatch, outboxChanges }) => {
  const changes = await outboxChanges(ids);
  if (changes.ids.length > 0) dispatch(itemsReplaced(changes));
});
