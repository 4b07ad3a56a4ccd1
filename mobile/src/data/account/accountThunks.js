import { localDay } from '../../../../rules/dates';
import { clearNotifications } from '../../services/notifications';
import { clearSharedFiles, shareFile } from '../../services/sharing';
import { clearToken, readToken, saveToken } from '../../services/tokenStorage';
import { thunk } from '../../utils/thunk';
import { historyClaimed, selectHistory } from '../history/historySlice';
import { selectUnsentCount } from '../outbox/outboxSlice';
import { fetchProfile } from '../profile/profileThunks';
import { holdLostMatches } from '../sending/lostMatches';
import { selectPlayerId, sessionEnded, sessionStarted } from '../session/sessionSlice';

// A phone's clock and the server's can be a time zone apart.
const CLOCK_SLACK_MS = 24 * 60 * 60 * 1000;

/** A backup that is older than this sign-in has none of these. */
const selectSinceSignIn = state =>
  selectHistory(state).filter(
    ({ created_at }) => Date.parse(created_at) > state.session.startedAt - CLOCK_SLACK_MS,
  );

export const endSession = thunk('account/leave', async (reason, tools) => {
  const { api, dispatch, getState, flushStorage } = tools;
  const playerId = selectPlayerId(getState());
  api.setToken(null);
  if (reason === 'restored') await dispatch(holdLostMatches(selectSinceSignIn(getState())));
  dispatch(sessionEnded({ playerId, reason, unsent: selectUnsentCount(getState()) }));
  await Promise.all([flushStorage(), clearNotifications(), clearSharedFiles()]);
  // Last, so that a wipe which is cut short meets the same 401 again and finishes.
  if (!selectPlayerId(getState())) await clearToken();
});

/** Picks up the stored sign-in at launch, without asking the server. */
export const resumeSession = thunk('account/resume', async (_, { api, dispatch, getState }) => {
  const playerId = selectPlayerId(getState());
  dispatch(historyClaimed(playerId));
  // The token is kept with its player's id, so one player's queue never goes out as another's.
  const [owner, token] = (await readToken())?.split(' ') ?? [];
  if (owner === playerId) api.setToken(token);
  else if (playerId) await dispatch(endSession('expired'));
  else if (owner) await clearToken();
});

const entering = (type, authenticate) =>
  thunk(type, async (values, { api, dispatch, flushStorage }) => {
    const { token, profile_id: playerId } = await authenticate(api.auth, values);
    api.setToken(token);
    try {
      const profile = await fetchProfile(api);
      await saveToken(`${playerId} ${token}`);
      dispatch(historyClaimed(playerId));
      dispatch(sessionStarted({ playerId, profile, startedAt: Date.now() }));
    } catch (error) {
      api.setToken(null);
      throw error;
    }
    await flushStorage();
  });

export const signUp = entering('account/signUp', (auth, values) => auth.signUp(values));
export const signIn = entering('account/signIn', (auth, values) => auth.signIn(values));
export const resetPassword = entering('account/reset', (auth, values) => auth.reset(values));

export const requestResetCode = thunk('account/requestCode', (email, { api }) =>
  api.auth.reset({ email }),
);

export const signOut = thunk('account/signOut', async (_, { api, dispatch }) => {
  // Signing out works with no signal: the phone forgets the token either way.
  api.auth.signOut().catch(() => {});
  await dispatch(endSession('signed_out'));
});

export const loadAccountSummary = thunk('account/summary', (_, { api }) => api.account.summary());

export const deleteAccount = thunk('account/delete', async (_, { api, dispatch }) => {
  await api.account.delete();
  await dispatch(endSession('deleted'));
});

const BYTE_ORDER_MARK = '\uFEFF';

export const exportRecord = thunk('account/export', async (format, { api }) => {
  const text = await api.account.export(format);
  const name = `squash-record-${localDay()}.${format}`;
  // Decoding drops the mark, and without it spreadsheets garble accents.
  const csv = { type: 'text/csv', text: text.replace(/^\uFEFF?/, BYTE_ORDER_MARK) };
  await shareFile({ name, ...(format === 'csv' ? csv : { type: 'application/json', text }) });
});
