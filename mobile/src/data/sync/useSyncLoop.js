import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { watchConnectivity } from '../../services/connectivity';
import { reachabilityLearnt, selectOffline } from '../connection/connectionSlice';
import { selectPlayerId, selectProfile } from '../session/sessionSlice';
import { poll, refresh, sendOnReconnect } from './syncThunks';

const POLL_MS = 5000;

/** Keeps a signed-in phone level with the server for as long as the app is in front. */
export const useSyncLoop = () => {
  const dispatch = useDispatch();
  const playerId = useSelector(selectPlayerId);
  const hasProfile = useSelector(state => Boolean(selectProfile(state)));
  const offline = useSelector(selectOffline);

  useEffect(() => {
    if (!playerId) return undefined;
    let timer;
    let latest;
    const beat = async action => {
      clearTimeout(timer);
      if (AppState.currentState === 'background') return;
      const running = (latest = dispatch(action));
      await running;
      if (running === latest) timer = setTimeout(() => beat(poll()), POLL_MS);
    };

    let wasConnected = true;
    const stopWatching = watchConnectivity(up => {
      if (!up) dispatch(reachabilityLearnt(false));
      else if (!wasConnected) beat(refresh());
      wasConnected = up;
    });
    const appState = AppState.addEventListener('change', next => {
      if (next === 'active') beat(refresh());
    });
    beat(refresh());

    return () => {
      latest = null;
      clearTimeout(timer);
      stopWatching();
      appState.remove();
    };
  }, [dispatch, playerId, hasProfile]);

  useEffect(() => {
    if (!offline) dispatch(sendOnReconnect());
  }, [dispatch, offline]);
};
