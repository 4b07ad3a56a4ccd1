import { thunk } from '../../utils/thunk';
import { requestMatchChange } from '../history/historySlice';
import { sendOutbox } from '../sending/sendingThunks';
import { syncHistory } from '../sync/historySync';

const action = (type, request, { deletes = false, namesVenue = false } = {}) =>
  thunk(type, async (argument, tools) => {
    // The venue may be a new one that still waits in the outbox.
    if (namesVenue) await tools.dispatch(sendOutbox());
    try {
      return await requestMatchChange(
        tools,
        () => request(tools.api, argument),
        deletes && argument.id,
      );
    } catch (error) {
      // The match has moved on. Show how it stands now, and never retry on the player's behalf.
      if ([404, 409].includes(error.status)) await tools.dispatch(syncHistory());
      throw error;
    }
  });

export const approveMatch = action('matches/approve', (api, { id, version }) =>
  api.matches.approve(id, version),
);
export const editMatch = action(
  'matches/edit',
  (api, { id, ...body }) => api.matches.edit(id, body),
  { namesVenue: true },
);
export const deleteMatch = action('matches/delete', (api, { id }) => api.matches.delete(id), {
  deletes: true,
});
export const declineMatch = action('matches/decline', (api, { id }) => api.matches.decline(id));
export const undeclineMatch = action('matches/undecline', (api, { id }) =>
  api.matches.undecline(id),
);
export const suggestCorrection = action(
  'matches/correct',
  (api, { matchId, ...body }) => api.matches.correct(matchId, body),
  { namesVenue: true },
);
export const acceptCorrection = action('matches/accept', (api, id) => api.corrections.accept(id));
export const rejectCorrection = action('matches/reject', (api, id) => api.corrections.reject(id));
