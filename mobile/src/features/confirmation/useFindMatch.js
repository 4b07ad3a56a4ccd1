import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectTimeline } from '../../data/timeline/timeline';

/** `id => match`, for a screen that looks up many. */
export const useFindMatch = () => {
  const matches = useSelector(selectTimeline);
  const byId = useMemo(() => new Map(matches.map(match => [match.id, match])), [matches]);
  return id => byId.get(id);
};
