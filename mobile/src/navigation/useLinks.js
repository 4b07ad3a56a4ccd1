import { useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { keepLink } from '../data/launch/launchThunks';
import { linkClosed, selectPendingLink } from '../data/launch/pendingLinkSlice';
import { ADDRESS_BAR, onLink } from '../services/links';
import { destinationOf } from './linking';
import { isShownAt, selectStage } from './screens';

// On a shared device, whoever signs in days later did not open it.
const KEPT_FOR_MS = 24 * 60 * 60 * 1000;

/** Takes the player to the screen of each link that they open, once their sign-in allows it. */
export const useLinks = (navigation, ready) => {
  const dispatch = useDispatch();
  const store = useStore();
  const stage = useSelector(selectStage);
  const { screen, params, token, openedAt } = useSelector(selectPendingLink) ?? {};

  useEffect(
    () =>
      onLink(async (link, { atLaunch }) => {
        const destination = destinationOf(link);
        if (!destination) return;
        const isOpenNow = isShownAt(selectStage(store.getState()), destination.screen);
        const isShowing = isOpenNow && atLaunch && ADDRESS_BAR.enabled && !destination.token;
        if (isShowing || !(isOpenNow || isShownAt('player', destination.screen))) return;
        await dispatch(keepLink(destination));
      }),
    [dispatch, store],
  );

  useEffect(() => {
    if (!ready || !screen) return undefined;
    // The navigator takes on the stage's screens just after this effect.
    const timer = setTimeout(() => {
      if (Date.now() - openedAt > KEPT_FOR_MS) dispatch(linkClosed());
      else if (isShownAt(stage, screen)) {
        navigation.navigate(screen, params, { pop: true });
        // An invitation's screen needs its token, and closes the link itself.
        if (!token) dispatch(linkClosed());
      }
    });
    return () => clearTimeout(timer);
  }, [dispatch, navigation, ready, stage, screen, params, token, openedAt]);
};
