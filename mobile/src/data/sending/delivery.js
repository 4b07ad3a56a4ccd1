import { changedFields, ENTRY_FIELDS, openCorrectionOf } from '../../../../rules/matches';
import { ApiError } from '../../api/ApiError';
import { feedbackNoun, thanksFor } from '../../utils/feedbackText';
import { requestMatchChange } from '../history/historySlice';
import { toastShown } from '../toasts/toastsSlice';
import { venueAdded } from '../venues/venuesSlice';

export const ALREADY_APPROVED = 'already_approved';
export const CHANGED_MEANWHILE = 'changed_meanwhile';

const CONFLICTS = {
  [ALREADY_APPROVED]:
    'Your first version of this match was already approved, so it cannot be changed.',
  [CHANGED_MEANWHILE]: 'Your first version had arrived, and the match has changed since.',
};

const CONFLICT_BY_REFUSAL = { stale_version: CHANGED_MEANWHILE, wrong_status: ALREADY_APPROVED };

const conflict = code => new ApiError({ status: 409, code, message: CONFLICTS[code] });

export const sameEntry = (a, b) => changedFields(a, b, ENTRY_FIELDS).length === 0;

/** Whether the stored match holds nothing that this item's player has not seen, or sent. */
const holdsNoNews = (stored, { seenVersion = 1, earlier = [] }) =>
  stored.version === seenVersion ||
  (!stored.declined && !openCorrectionOf(stored) && earlier.some(sent => sameEntry(stored, sent)));

/** How each kind of item goes to the server. Any of them is safe to send twice. */
export const deliver = {
  venue: async ({ id, body, revised }, { api, dispatch }) => {
    const stored = await api.venues.add(body).catch(error => {
      // Resent ahead of a match, and the server has it already.
      if (error.code !== 'id_taken') throw error;
    });
    if (revised && stored && changedFields(stored.venue, body, Object.keys(body)).length > 0) {
      await api.venues.correct(id, body);
    }
    if (stored && body.listed !== false) dispatch(venueAdded(body));
  },

  match: async (item, tools) => {
    const { id, body, revised } = item;
    const { matches } = tools.api;
    const stored = await requestMatchChange(tools, () => matches.record(body)).catch(error => {
      // It arrived earlier, and its recorder has since deleted it on another phone.
      if (revised || error.code !== 'id_taken') throw error;
    });
    // An earlier send may have arrived without its reply, and the player has edited since.
    if (!revised || sameEntry(stored, body)) return;
    if (stored.status === 'approved') throw conflict(ALREADY_APPROVED);
    if (!holdsNoNews(stored, item)) throw conflict(CHANGED_MEANWHILE);
    const edit = () => matches.edit(id, { ...body, version: stored.version });
    await requestMatchChange(tools, edit).catch(error => {
      throw error.code in CONFLICT_BY_REFUSAL ? conflict(CONFLICT_BY_REFUSAL[error.code]) : error;
    });
  },

  feedback: async ({ body }, { api, dispatch }) => {
    try {
      await api.feedback.send(body);
      dispatch(toastShown(thanksFor(body)));
    } catch (error) {
      if (!error.final) throw error;
      dispatch(toastShown(`Your ${feedbackNoun(body)} was not sent. ${error.message}`));
    }
  },

  deletion: ({ id }, tools) =>
    requestMatchChange(tools, () => tools.api.matches.delete(id), id).catch(error => {
      if (!error.final) throw error;
      // The usual answer is 404: the match never left the phone.
      if (error.code !== 'wrong_status') return;
      tools.dispatch(toastShown('A match you discarded had already been approved, so it stays.'));
    }),
};
