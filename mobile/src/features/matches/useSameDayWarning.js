import { useState } from 'react';
import { useStore } from 'react-redux';

import { awaitedPlayer } from '../../../../rules/actions';
import { rivalOf, roleOf } from '../../../../rules/matches';
import ConfirmSheet from '../../components/ConfirmSheet';
import { selectPlayerId } from '../../data/session/sessionSlice';
import { selectTimeline } from '../../data/timeline/timeline';
import { sameDayMatches } from '../../data/timeline/twins';
import { formatDay } from '../../utils/days';
import { resultPhrase } from '../../utils/matchText';

/**
 * Both players often record the same match, and rematches happen too, so the app asks and never
 * merges. Each `before…` runs `proceed` at once when there is nothing to ask. Render `confirmSheet`.
 */
export const useSameDayWarning = ({ onOpen } = {}) => {
  const store = useStore();
  const [asking, setAsking] = useState(null);

  const warn = (pick, word) => (entry, proceed) => {
    const me = selectPlayerId(store.getState());
    const other = pick(sameDayMatches(selectTimeline(store.getState()), entry, me), me);
    if (!other) return proceed();
    const name = rivalOf(other, me).display_name;
    const told = `${resultPhrase(roleOf(other, me), other, name)} on ${formatDay(other.played_on)}`;
    return setAsking(word({ other, name, told, proceed, waiting: awaitedPlayer(other) === me }));
  };

  const beforeSaving = warn(
    (others, me) => others.find(other => awaitedPlayer(other) === me) ?? others[0],
    ({ other, name, told, proceed, waiting }) => ({
      title: 'Is this the same match?',
      message: waiting
        ? `A match with ${name} is already waiting for you: ${told}. If it is this one, answer it instead.`
        : `Your record already has this: ${told}.`,
      answers: [
        waiting && { label: 'Open that match', onPress: () => onOpen(other.id) },
        { label: 'Save as another match', kind: waiting ? 'outline' : 'primary', onPress: proceed },
      ],
    }),
  );

  const beforeValidating = warn(
    others => others.find(({ status }) => status === 'approved'),
    ({ told, proceed }) => ({
      title: 'Did you play twice that day?',
      message: `This is already validated: ${told}. Validating another counts as a second match.`,
      answers: [{ label: 'Yes, validate this too', onPress: proceed }],
    }),
  );

  const confirmSheet = asking && <ConfirmSheet {...asking} onClose={() => setAsking(null)} />;
  return { beforeSaving, beforeValidating, confirmSheet };
};
