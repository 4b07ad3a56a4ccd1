import { useEffect } from 'react';

import { watchReleases } from '../services/releases';
import { preloadLaterPart } from './loadLaterPart';

// With one of these alone on the stack, no form is open.
const RESTING_SCREENS = ['Tabs', 'SignIn'];

/**
 * Once the first screen is `ready` and drawn, loads the rest of the app. From then on, moves to a new
 * release at a moment when the player has nothing to lose by it.
 */
export const useWholeApp = (navigation, ready) => {
  useEffect(() => {
    if (!ready) return undefined;
    const isResting = () =>
      navigation.isReady() &&
      navigation.getRootState().routes.every(({ name }) => RESTING_SCREENS.includes(name));
    const watching = preloadLaterPart().then(() => watchReleases(isResting));
    return () => void watching.then(stop => stop());
  }, [navigation, ready]);
};
