import { useState } from 'react';

import Notice from '../../components/Notice';
import { differences } from '../../utils/matchText';
import Changes from '../matches/components/Changes';

/**
 * Holds a screen to the result that it opened with. When another arrives, this returns a notice of
 * what changed, and the screen offers no answer until the player has acknowledged it.
 */
export const useSeenVersion = (match, me, subject = 'This match') => {
  const [seen, setSeen] = useState(match);
  const isSameMatch = seen?.id === match?.id;
  if (!isSameMatch) setSeen(match);
  const changes = match && isSameMatch ? differences(match, seen, match, me) : [];
  if (changes.length === 0) return null;
  return (
    <Notice
      title={`${subject} has changed`}
      action={{ label: 'I have seen the change', onPress: () => setSeen(match) }}
    >
      <Changes changes={changes} verb="Now" />
    </Notice>
  );
};
