import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { fold } from '../../../../rules/text';
import { useRemote } from '../../data/requests/useRemote';
import { searchVenues, selectKnownVenues } from '../../data/venues/venuesSlice';
import { locate } from '../../services/location';

const TYPING_PAUSE_MS = 250;

// About 100 m: enough to sort by, and no more than the server needs to know.
const roughly = position =>
  position && { lat: Number(position.lat.toFixed(3)), lng: Number(position.lng.toFixed(3)) };

/** Venues for a query, nearest first once the phone knows where it is, and A–Z until then. */
export const useVenueSearch = query => {
  const dispatch = useDispatch();
  const [position, setPosition] = useState(null);
  const [locating, setLocating] = useState('unasked');
  const [more, setMore] = useState(null);

  // On every visit, since the player may have travelled since the last.
  useFocusEffect(
    useCallback(() => {
      locate({ ask: false }).then(found => setPosition(roughly(found)));
    }, []),
  );

  const askForPosition = async () => {
    setLocating('asking');
    setPosition(roughly(await locate({ ask: true })));
    setLocating('asked');
  };

  const wanted = fold(query);
  const params = { q: wanted ? query : undefined, ...position };
  const remote = useRemote(searchVenues, params, { delay: wanted ? TYPING_PAUSE_MS : 0 });
  const known = useSelector(selectKnownVenues);

  // Later pages belong to the first page that they follow.
  const pages = more?.after === remote.data ? more : remote.data;
  const loadMore = async () => {
    if (!pages?.next) return;
    const { payload, error } = await dispatch(searchVenues({ ...params, cursor: pages.next }));
    if (error) return;
    setMore({
      after: remote.data,
      venues: [...pages.venues, ...payload.venues],
      next: payload.next,
    });
  };

  const remembered = () => known.filter(({ keys }) => keys.some(key => key.includes(wanted)));
  const venues = (remote.offline ? null : pages?.venues) ?? remembered();
  return { venues, remote, loadMore, position, locating, askForPosition };
};
