import { useRef, useState } from 'react';

import { locate } from '../../services/location';

// Any rougher, and the position could be that of another club, or of someone's house.
const ROUGHEST_M = 200;

const problemWith = position => {
  if (!position) return 'Your location is not available. The venue can be saved without it.';
  if (position.accuracy > ROUGHEST_M) {
    return 'Your location is too rough to mark a venue. Try again outside, with precise location on, or save without it.';
  }
  return null;
};

/**
 * Keeps a venue form's `lat` and `lng`. `settled()` waits for a position that is being looked for,
 * and resolves to false if none came, so that the player hears of it before anything is saved.
 */
export const useVenuePosition = form => {
  const [locating, setLocating] = useState(false);
  const search = useRef(null);

  const place = position => {
    for (const name of ['lat', 'lng']) {
      form.setValue(name, position?.[name] ?? null, { shouldDirty: true });
    }
  };
  const stop = () => {
    search.current = null;
    setLocating(false);
  };
  const start = () => {
    setLocating(true);
    const mine = locate({ ask: true, precise: true }).then(position => {
      if (search.current !== mine) return false;
      stop();
      const message = problemWith(position);
      if (message) form.setError('lat', { message });
      else place(position);
      return !message;
    });
    search.current = mine;
  };

  const placed = form.watch('lat') !== null;
  const toggle = () => {
    form.clearErrors('lat');
    if (locating) stop();
    else if (placed) place(null);
    else start();
  };

  return { placed, locating, toggle, settled: async () => (await search.current) ?? true };
};
