import { useState } from 'react';

import Notice from '../../components/Notice';
import { differences, standingOf } from '../../utils/matchText';
import Changes from './components/Changes';

// An unsent match that reaches the server becomes its first version, unchanged.
const versionOf = match => match.version ?? 1;

/**
 * Holds a screen to the version of the match that it opened with. When a newer one arrives,
 * `notice` shows what changed, and the screen offers nothing until the player has acknowledged it.
 * With `resultOnly`, a version whose result is the same needs no acknowledging.
 * `onSeen(before, after)` lets a form take the change in.
 */
export const useSeenVersion = (match, me, { resultOnly = false, onSeen } = {}) => {
  const [seen, setSeen] = useState(match);
  const changes = differences(match, seen, match, me);
  const unseen = resultOnly ? changes.length > 0 : versionOf(seen) !== versionOf(match);
  if (!unseen) return null;

  const acknowledge = () => {
    setSeen(match);
    onSeen?.(seen, match);
  };
  return (
    <Notice
      title="This match has changed"
      message={changes.length === 0 && `It is now: ${standingOf(match, me)}.`}
      action={{ label: 'I have seen the change', onPress: acknowledge }}
    >
      <Changes changes={changes} verb="Now" />
    </Notice>
  );
};
