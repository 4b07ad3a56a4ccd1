import { useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DOUBLE_TAP_REACH, getShieldedSpot, watchShieldedSpot } from './taps';

/**
 * Covers the spot that was just tapped, for what has no press handler to guard, such as a text
 * field or the system's calendar. The app's window has one, and so has each modal's.
 */
const TapShield = () => {
  const spot = useSyncExternalStore(watchShieldedSpot, getShieldedSpot);
  const { width } = useWindowDimensions();
  if (!spot) return null;
  // Measured from the middle, since a wide browser centres the app in its window.
  const place = {
    top: spot.y - DOUBLE_TAP_REACH,
    marginLeft: spot.x - width / 2 - DOUBLE_TAP_REACH,
  };
  return <View collapsable={false} style={[styles.shield, place]} />;
};

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    left: '50%',
    width: 2 * DOUBLE_TAP_REACH,
    height: 2 * DOUBLE_TAP_REACH,
    pointerEvents: 'auto',
  },
});

export default TapShield;
