import { createSelector } from '@reduxjs/toolkit';

import { byNewest } from '../history/matchOrder';
import { selectWaiting } from './timeline';
import { selectTwinPairs } from './twins';

const kindOf = match => {
  if (match.declined) return 'declined';
  return match.status === 'disputed' ? 'correction' : 'result';
};

/** Everything that the player has to answer, newest first. Twins are one question. */
export const selectQuestions = createSelector(
  [selectWaiting, selectTwinPairs],
  (waiting, pairs) => {
    const paired = new Set(pairs.flatMap(({ own, theirs }) => [own.id, theirs.id]));
    return [
      ...pairs.map(pair => ({ kind: 'twins', match: pair.theirs, pair })),
      ...waiting.filter(({ id }) => !paired.has(id)).map(match => ({ kind: kindOf(match), match })),
    ].sort((a, b) => byNewest(a.match, b.match));
  },
);
