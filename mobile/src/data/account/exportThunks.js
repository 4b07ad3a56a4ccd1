import { localDay } from '../../../../rules/dates';
import { BYTE_ORDER_MARK, csvLines } from '../../../../rules/matchCsv';
import { shareFile } from '../../services/sharing';
import { thunk } from '../../utils/thunk';
import { selectHistory } from '../history/historySlice';
import { selectUnsentCount } from '../outbox/outboxSlice';
import { sendOutbox } from '../sending/sendingThunks';
import { selectPlayerId } from '../session/sessionSlice';
import { syncHistory } from '../sync/historySync';
import { selectTimeline } from '../timeline/timeline';

// Each takes the server's file, and adds the matches that only this phone holds.
const FORMATS = {
  csv: (text, unsent, playerId) => ({
    type: 'text/csv',
    // Decoding drops the mark.
    text: text.replace(/^\uFEFF?/, BYTE_ORDER_MARK) + csvLines(unsent, playerId),
  }),
  json: (text, unsent) => ({
    type: 'application/json',
    text: `${text.slice(0, -1)},"unsent_matches":${JSON.stringify(unsent)}}`,
  }),
};

/** A match stays queued while its reply is lost, though the server then has it. */
const selectOnlyHere = state => {
  const stored = new Set(selectHistory(state).map(({ id }) => id));
  return selectTimeline(state).filter(({ id, unsent }) => unsent && !stored.has(id));
};

const gather = async ({ api, dispatch, getState, outboxMutex }, format) => {
  const read = async () => [selectOnlyHere(getState()), await api.account.export(format)];
  if (selectUnsentCount(getState()) === 0) return read();
  await dispatch(sendOutbox());
  await dispatch(syncHistory());
  // Nothing is sent meanwhile, so each match is in exactly one of the two.
  return outboxMutex(read);
};

export const exportRecord = thunk('account/export', async (format, tools) => {
  const [unsent, text] = await gather(tools, format);
  await shareFile({
    name: `squash-record-${localDay()}.${format}`,
    ...FORMATS[format](text, unsent, selectPlayerId(tools.getState())),
  });
});
