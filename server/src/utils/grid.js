// The globe as nested cells. Each hexadecimal digit of a cell's name picks one of the 4 × 4 parts of
// the cell before it, so all that lies in a cell is one range of an ordinary index.

import { distanceKm, EARTH_RADIUS_KM } from '../../../rules/distance.js';

const SIDE = 4;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const CELL_DIGITS = [...'0123456789abcdef'];

/** The smallest cells are some 300 m from south to north. */
export const CELL_NAME_LENGTH = 8;

export const WHOLE_GLOBE = { name: '', south: -90, west: -180, height: 180, width: 360 };

export const partOf = ({ name, south, west, height, width }, index) => ({
  name: name + CELL_DIGITS[index],
  south: south + (Math.floor(index / SIDE) * height) / SIDE,
  west: west + ((index % SIDE) * width) / SIDE,
  height: height / SIDE,
  width: width / SIDE,
});

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** The name of the smallest cell that holds a place. */
export const cellNameOf = ({ lat, lng }) => {
  const step = share => clamp(Math.floor(share * SIDE), 0, SIDE - 1);
  let cell = WHOLE_GLOBE;
  while (cell.name.length < CELL_NAME_LENGTH) {
    const row = step((lat - cell.south) / cell.height);
    cell = partOf(cell, row * SIDE + step((lng - cell.west) / cell.width));
  }
  return cell.name;
};

/** How far a place is from the nearest point of a cell. */
export const nearestKm = (from, { south, west, height, width }) => {
  const [north, east] = [south + height, west + width];
  const closeness = meridian => Math.cos((meridian - from.lng) * RADIANS_PER_DEGREE);
  const nearerEdge = closeness(west) > closeness(east) ? west : east;
  const lng = from.lng >= west && from.lng <= east ? from.lng : nearerEdge;
  // Along a meridian, the nearest point is where a great circle meets it squarely, or else an end.
  const phi = from.lat * RADIANS_PER_DEGREE;
  const square = Math.atan2(Math.sin(phi), Math.cos(phi) * closeness(lng)) / RADIANS_PER_DEGREE;
  const latitudes = [south, north, clamp(square, south, north)];
  return Math.min(...latitudes.map(lat => distanceKm(from, { lat, lng })));
};

/** How far a place is from the farthest point of a cell, which is the nearest to its antipode. */
export const farthestKm = ({ lat, lng }, cell) =>
  Math.PI * EARTH_RADIUS_KM - nearestKm({ lat: -lat, lng: lng > 0 ? lng - 180 : lng + 180 }, cell);
