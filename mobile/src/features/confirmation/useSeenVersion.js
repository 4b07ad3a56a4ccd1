import { useState } from 'react';

import Notice from '../../components/Notice';
import { differences } from '../../utils/matchText';
import Changes from '../matches/components/Changes';

/**
 * Holds a screen to the result that it opened with. When another arrives, this returns a notice of
 * what changed, to stand in place of the screen's answers until the player has acknowledged it.
 */
export const useSeenVersion = (match, me) => {
  const [seen, setSeen] = useState(match);
  const changes = differences(match, seen, match, me);
  if (changes.length === 0) return null;
  return (
    <Notice
      title="This match has changed"
      action={{ label: 'I have seen the change', onPress: () => setSeen(match) }}
    >
      <Changes changes={changes} verb="Now" />
    </Notice>
  );
};
