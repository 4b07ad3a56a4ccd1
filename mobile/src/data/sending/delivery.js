import { changedFields, ENTRY_FIELDS } from '../../../../rules/matches';
import { ApiError } from '../../api/ApiError';
import { requestMatchChange } from '../history/historySlice';
import { toastShown } from '../toasts/toastsSlice';

const alreadyApproved = () =>
  new ApiError({
    status: 409,
    code: 'already_approved',
    message: 'Your first version of this match was already approved, so it cannot be changed.',
  });

/** How each kind of item goes to the server. Any of them is safe to send twice. */
export const deliver = {
  venue: ({ body }, { api }) =>
    api.venues.add(body).catch(error => {
      // Resent ahead of a match, and the server has it already.
      if (error.code !== 'id_taken') throw error;
    }),

  match: async ({ id, body, revised }, tools) => {
    const { matches } = tools.api;
    const stored = await requestMatchChange(tools, () => matches.record(body)).catch(error => {
      // It arrived earlier, and its recorder has since deleted it on another phone.
      if (revised || error.code !== 'id_taken') throw error;
    });
    // An earlier send may have arrived without its reply, and the player has edited since.
    if (!revised || changedFields(stored, body, ENTRY_FIELDS).length === 0) return;
    if (stored.status === 'approved') throw alreadyApproved();
    await requestMatchChange(tools, () => matches.edit(id, { ...body, version: stored.version }));
  },

  deletion: ({ id }, tools) =>
    requestMatchChange(tools, () => tools.api.matches.delete(id), id).catch(error => {
      if (!error.final) throw error;
      // The usual answer is 404: the match never left the phone.
      if (error.code !== 'wrong_status') return;
      tools.dispatch(toastShown('A match you discarded had already been approved, so it stays.'));
    }),
};
