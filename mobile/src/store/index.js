import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createApi } from '../api';
import { endSession } from '../data/account/accountThunks';
import inbox from '../data/alerts/alertsSlice';
import connection, { reachabilityLearnt } from '../data/connection/connectionSlice';
import filters from '../data/filters/filtersSlice';
import history from '../data/history/historySlice';
import firstLaunch from '../data/launch/firstLaunchSlice';
import pendingLink from '../data/launch/pendingLinkSlice';
import outbox from '../data/outbox/outboxSlice';
import players from '../data/players/playersSlice';
import { reportThunkBugs } from '../data/requests/reportBug';
import lastSignOut from '../data/session/lastSignOutSlice';
import session, { sessionEnded } from '../data/session/sessionSlice';
import toasts from '../data/toasts/toastsSlice';
import venues from '../data/venues/venuesSlice';
import community from '../features/community/communitySlice';
import handovers from '../features/guests/handoversSlice';
import statistics from '../features/statistics/statisticsSlice';
import { reportCrash } from '../services/crashReports';
import { SERVER_URL } from '../services/serverAddress';
import { storage as deviceStorage } from '../services/storage';
import { createSharedMutex } from '../services/tabs';
import { createMutex } from '../utils/mutex';
import { followOtherTabs } from './followOtherTabs';
import { createHistoryStorage } from './historyStorage';
import { migrate } from './migrate';
import { createOutboxStorage } from './outboxStorage';

const SIGN_OUT_REASONS = { account_deleted: 'deleted', server_restored: 'restored' };

const clearedAtSignOut = reducers =>
  Object.fromEntries(
    Object.entries(reducers).map(([name, reducer]) => [
      name,
      (state, action) => reducer(sessionEnded.match(action) ? undefined : state, action),
    ]),
  );

// With its default timeout, redux-persist would start empty on a slow phone and save that.
const persisted = (config, reducer) =>
  persistReducer({ version: 1, timeout: 0, writeFailHandler: reportCrash, ...config }, reducer);

const createReducer = (storage, outboxStorage) => {
  const small = { session, inbox, players, venues, community, statistics };
  const own = clearedAtSignOut({ ...small, history, filters, connection, handovers });
  const device = { firstLaunch, pendingLink };
  const whole = { serialize: false, deserialize: false };
  return persisted(
    { key: 'app', storage, whitelist: Object.keys({ ...small, ...device }) },
    combineReducers({
      ...own,
      ...device,
      lastSignOut,
      toasts,
      history: persisted(
        { key: 'history', storage: createHistoryStorage(storage), ...whole },
        own.history,
      ),
      outbox: persisted({ key: 'outbox', storage: outboxStorage, ...whole }, outbox),
    }),
  );
};

/** The app's state, with `opened` resolving once what the phone has stored is back in it. */
export const createStore = ({ storage = deviceStorage, serverUrl = SERVER_URL } = {}) => {
  const outboxStorage = createOutboxStorage(storage);

  const extraArgument = {
    api: createApi({
      baseURL: serverUrl,
      onReachable: reachable => store.dispatch(reachabilityLearnt(reachable)),
      onUnauthorized: code => store.dispatch(endSession(SIGN_OUT_REASONS[code] ?? 'expired')),
    }),
    historyMutex: createMutex(),
    outboxMutex: createSharedMutex('outbox'),
    alertsMutex: createMutex(),
    flushStorage: () => persistor.flush(),
    outboxChanges: outboxStorage.changes,
    outboxWritten: () => {
      persistor.flush();
      return outboxStorage.written();
    },
  };

  const store = configureStore({
    reducer: createReducer(storage, outboxStorage),
    // Both checks would walk a whole career on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(reportThunkBugs),
    devTools: __DEV__,
  });

  let persistor;
  const rehydrate = () =>
    new Promise(resolve => {
      persistor = persistStore(store, null, resolve);
    });
  const opened = migrate(storage)
    .then(rehydrate)
    .then(() => followOtherTabs(store, extraArgument.flushStorage));
  return { store, opened, flush: extraArgument.flushStorage };
};
