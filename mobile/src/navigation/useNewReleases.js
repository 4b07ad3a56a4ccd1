import { useEffect } from 'react';

import { watchReleases } from '../services/releases';

// With one of these alone on the stack, no form is open.
const RESTING_SCREENS = ['Tabs', 'SignIn'];

/** Moves to a new release of the app at a moment when the player has nothing to lose by it. */
export const useNewReleases = navigation => {
  useEffect(() => {
    const isResting = () =>
      navigation.isReady() &&
      navigation.getRootState().routes.every(({ name }) => RESTING_SCREENS.includes(name));
    return watchReleases(isResting);
  }, [navigation]);
};
