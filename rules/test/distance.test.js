import assert from 'node:assert/strict';
import { test } from 'node:test';

import { distanceKm } from '../distance.js';

const rounded = (from, to) => Math.round(distanceKm(from, to));

test('distance is along the globe, the date line included', () => {
  assert.equal(rounded({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }), 344);
  assert.equal(rounded({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }), 111);
  assert.equal(rounded({ lat: 10, lng: 20 }, { lat: -10, lng: -160 }), 20015);
});
