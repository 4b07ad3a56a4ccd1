import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchConnectivity } from '../../services/connectivity';
import { backOff } from '../../utils/backOff';

const PAUSES = { first: 1000, longest: 30_000 };

/**
 * Runs `attempt()` until it resolves to true: with growing pauses, and at once when the app comes to
 * the front or finds a network. It starts afresh when `key` changes.
 */
export const useRetries = (attempt, key) => {
  useEffect(() => {
    let isOver = false;
    let isRunning = false;
    let failures = 0;
    let timer;

    const run = async () => {
      if (isOver || isRunning) return;
      clearTimeout(timer);
      isRunning = true;
      if (await attempt()) isOver = true;
      isRunning = false;
      failures += 1;
      if (!isOver) timer = setTimeout(run, backOff(failures, PAUSES));
    };

    run();
    const appState = AppState.addEventListener('change', next => next === 'active' && run());
    const stopWatching = watchConnectivity(up => up && run());
    return () => {
      isOver = true;
      clearTimeout(timer);
      appState.remove();
      stopWatching();
    };
  }, [attempt, key]);
};
