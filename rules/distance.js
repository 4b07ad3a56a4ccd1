export const EARTH_RADIUS_KM = 6371;

const radians = degrees => (degrees * Math.PI) / 180;

/** Great-circle distance, which needs no special case at the date line or the poles. */
export const distanceKm = (from, to) => {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
};
