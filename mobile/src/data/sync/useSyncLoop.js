import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { watchConnectivity } from '../../services/connectivity';
import { reachabilityLearnt } from '../connection/connectionSlice';
import { useOutboxRetries } from '../sending/useOutboxRetries';
import { selectPlayerId, selectProfile } from '../session/sessionSlice';
import { runSyncLoop } from './syncLoop';

/** Keeps a signed-in phone level with the server for as long as the app is in front. */
export const useSyncLoop = () => {
  const store = useStore();
  const playerId = useSelector(selectPlayerId);
  const hasProfile = useSelector(state => Boolean(selectProfile(state)));
  useOutboxRetries();

  useEffect(() => {
    if (!playerId) return undefined;
    let loop;
    const restart = () => {
      loop?.abort();
      if (AppState.currentState === 'background') return;
      loop = new AbortController();
      runSyncLoop(store, loop.signal);
    };

    let wasConnected = true;
    const stopWatching = watchConnectivity(up => {
      if (!up) store.dispatch(reachabilityLearnt(false));
      else if (!wasConnected) restart();
      wasConnected = up;
    });
    const appState = AppState.addEventListener('change', next => {
      if (next !== 'inactive') restart();
    });
    restart();

    return () => {
      loop?.abort();
      stopWatching();
      appState.remove();
    };
  }, [store, playerId, hasProfile]);
};
