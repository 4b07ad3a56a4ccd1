import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

const REFRESH_MS = 10_000;

/** While the screen is in view, calls `reload`: at once, on foreground, and every so often. */
export const useKeptFresh = reload =>
  useFocusEffect(
    useCallback(() => {
      const reloadInFront = () => AppState.currentState === 'active' && reload();
      reload();
      const timer = setInterval(reloadInFront, REFRESH_MS);
      const appState = AppState.addEventListener('change', reloadInFront);
      return () => {
        clearInterval(timer);
        appState.remove();
      };
    }, [reload]),
  );
