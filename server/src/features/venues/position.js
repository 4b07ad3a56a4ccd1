// A place as a point in space. The straight line between two such points ranks them as the great
// circle does, needs only arithmetic that both databases have, and knows no date line.

import { EARTH_RADIUS_KM } from '../../../../rules/distance.js';

export const GLOBE_RADIUS_M = EARTH_RADIUS_KM * 1000;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Whole metres keep squared distances exact, so a cursor can hold one. */
export const pointOf = ({ lat, lng }) => {
  const [phi, lambda] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  return {
    x: Math.round(GLOBE_RADIUS_M * Math.cos(phi) * Math.cos(lambda)),
    y: Math.round(GLOBE_RADIUS_M * Math.cos(phi) * Math.sin(lambda)),
    z: Math.round(GLOBE_RADIUS_M * Math.sin(phi)),
  };
};

/** The straight line, in metres, between two places that lie `km` apart on the ground. */
export const chordOf = km => 2 * GLOBE_RADIUS_M * Math.sin(km / (2 * EARTH_RADIUS_KM));
