import { clearNotifications } from '../../services/notifications';
import { clearSharedFiles } from '../../services/sharing';
import { clearToken, readToken, saveToken } from '../../services/tokenStorage';
import { thunk } from '../../utils/thunk';
import { historyClaimed, selectHistory } from '../history/historySlice';
import { itemsRemoved, selectOutbox, selectUnsentCount } from '../outbox/outboxSlice';
import { fetchProfile } from '../profile/profileThunks';
import { findOut } from '../requests/findOut';
import { setHistoryAside } from '../sending/lostMatches';
import { enqueue } from '../sending/queue';
import { selectPlayerId, sessionEnded, sessionStarted } from '../session/sessionSlice';
import { setPassword } from './passwordWrites';
import { retireToken } from './retiredTokens';

export const endSession = thunk('account/leave', async (reason, tools) => {
  const { api, dispatch, getState, flushStorage } = tools;
  const playerId = selectPlayerId(getState());
  api.setToken(null);
  if (reason === 'restored') await dispatch(setHistoryAside());
  dispatch(sessionEnded({ playerId, reason, unsent: selectUnsentCount(getState()) }));
  await Promise.all([flushStorage(), clearNotifications(), clearSharedFiles()]);
  // Last, so that a wipe which is cut short meets the same 401 again and finishes.
  if (!selectPlayerId(getState())) await clearToken();
});

// The token is kept with its player's id, so one player's queue never goes out as another's.
const readSignIn = async () => {
  const [owner, token] = (await readToken())?.split(' ') ?? [];
  return { owner, token };
};

/** Puts the stored token aside, to be revoked. A keychain that fails must keep nobody signed in. */
const retireStoredToken = () =>
  readSignIn()
    .then(({ token }) => token && retireToken(token).then(clearToken))
    .catch(() => {});

/**
 * Picks up the stored sign-in at launch, without asking the server. Resolves to false, with nothing
 * changed, while the keychain cannot be read.
 */
export const resumeSession = thunk('account/resume', async (_, { api, dispatch, getState }) => {
  const playerId = selectPlayerId(getState());
  dispatch(historyClaimed(playerId));
  if (!playerId) {
    // iOS keeps the keychain of an app that was removed.
    await retireStoredToken();
    return true;
  }
  const stored = await readSignIn().catch(() => null);
  if (stored?.owner === playerId) api.setToken(stored.token);
  else if (stored) await dispatch(endSession('expired'));
  return Boolean(stored);
});

const startSession = async ({ api, dispatch, flushStorage }, { token, profile_id: playerId }) => {
  api.setToken(token);
  try {
    const profile = await fetchProfile(api);
    await saveToken(`${playerId} ${token}`);
    dispatch(historyClaimed(playerId));
    dispatch(sessionStarted({ playerId, profile }));
  } catch (error) {
    api.setToken(null);
    throw error;
  }
  await flushStorage();
};

const signInWith = async (tools, { email, password }, options) =>
  startSession(tools, await tools.api.auth.signIn({ email, password }, options));

export const signIn = thunk('account/signIn', (values, tools) => signInWith(tools, values));

/** A way in that sets the password. If its reply is lost, signing in finishes the job. */
const entering = (call, repeatMeets) =>
  thunk(`account/${call}`, (values, tools) =>
    setPassword(tools, {
      write: async () => startSession(tools, await tools.api.auth[call](values)),
      repeatMeets,
      tryPassword: options => signInWith(tools, values, options),
    }),
  );

export const signUp = entering('signUp', 'email_taken');
export const resetPassword = entering('reset', 'bad_code');

/** Leaves only the ids of new matches, to be deleted in case a send of one did arrive. */
const emptyOutbox = async tools => {
  const state = tools.getState();
  const unsent = selectOutbox(state).filter(({ kind }) =>
    ['match', 'venue', 'feedback'].includes(kind),
  );
  const stored = new Set(selectHistory(state).map(({ id }) => id));
  const deletions = unsent
    .filter(({ id, kind }) => kind === 'match' && !stored.has(id))
    .map(({ id }) => ({ id, kind: 'deletion' }));
  tools.dispatch(itemsRemoved(unsent.map(({ id }) => id)));
  await enqueue(tools, deletions);
};

export const signOut = thunk('account/signOut', async ({ discardUnsent } = {}, tools) => {
  if (discardUnsent) await emptyOutbox(tools);
  await retireStoredToken();
  await tools.dispatch(endSession('signed_out'));
});

export const loadAccountSummary = thunk('account/summary', (_, { api }) => api.account.summary());

export const deleteAccount = thunk('account/delete', async (_, tools) => {
  const { api, dispatch } = tools;
  const remove = async () => {
    await api.account.delete();
    await dispatch(endSession('deleted'));
  };
  // Any request of a deleted account ends its session.
  await findOut(tools, remove, {
    refresh: () => fetchProfile(api),
    selectDone: state => !selectPlayerId(state),
  });
});
