import { useEffect, useRef } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';

import { rivalKey } from '../../../../rules/matches';
import { yearOf } from '../../../../rules/statistics';
import { matchMoved } from './filtersSlice';

const filtersFitting = (match, me) => ({
  year: yearOf(match.played_on),
  rival: rivalKey(match, me),
  venue: match.venue_id,
});

/** A match that changes while it is open must still be in the list that the player goes back to. */
export const useKeptListed = (match, me) => {
  const dispatch = useDispatch();
  const shown = useRef(match);

  useEffect(() => {
    const earlier = shown.current;
    shown.current = match;
    if (!match || earlier?.id !== match.id) return;
    const [before, after] = [earlier, match].map(version => filtersFitting(version, me));
    if (!shallowEqual(before, after)) dispatch(matchMoved({ before, after }));
  }, [dispatch, match, me]);
};
