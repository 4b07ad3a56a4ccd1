import { useState } from 'react';
import { useStore } from 'react-redux';

import { awaitedPlayer } from '../../../../rules/actions';
import { rivalOf, roleOf } from '../../../../rules/matches';
import ConfirmSheet from '../../components/ConfirmSheet';
import { selectPlayerId } from '../../data/session/sessionSlice';
import { selectTimeline } from '../../data/timeline/timeline';
import { areDistinct, rematchOf, sameDayMatches } from '../../data/timeline/twins';
import { formatDay } from '../../utils/days';
import { resultPhrase } from '../../utils/matchText';
import { formatNumber } from '../../utils/words';

const MOST_DESCRIBED = 3;

const describe = (matches, me) => {
  const results = matches
    .slice(0, MOST_DESCRIBED)
    .map(match => resultPhrase(roleOf(match, me), match, rivalOf(match, me).display_name));
  const more = matches.length - results.length;
  if (more > 0) results.push(`and ${formatNumber(more)} more`);
  return `${results.join('; ')} on ${formatDay(matches[0].played_on)}`;
};

/**
 * Both players often record the same match, and rematches happen too, so the app asks and never
 * merges. Each `before…` runs `proceed` at once when there is nothing to ask, and gives it what to
 * tell the server of the answer. Render `confirmSheet`.
 */
export const useSameDayWarning = ({ onOpen } = {}) => {
  const store = useStore();
  const [asking, setAsking] = useState(null);
  const me = selectPlayerId(store.getState());
  const othersThatDay = entry => sameDayMatches(selectTimeline(store.getState()), entry, me);

  const beforeSaving = (entry, proceed) => {
    const others = othersThatDay(entry);
    if (others.length === 0) return proceed({});
    const waiting = others.find(match => awaitedPlayer(match) === me);
    const other = waiting ?? others[0];
    const told = describe([other], me);
    const open = { label: 'Open that match', onPress: () => onOpen(other.id) };
    const save = {
      label: 'Save as another match',
      onPress: () => proceed(other.recorder_id === me ? {} : { distinct_from: [other.id] }),
    };
    const [likely, unlikely] = other.recorder_id === me && !waiting ? [save, open] : [open, save];
    return setAsking({
      title: 'Is this the same match?',
      message: waiting
        ? `A match with ${rivalOf(other, me).display_name} is already waiting for you: ${told}. If it is this one, answer it instead.`
        : `Your record already has this: ${told}.`,
      answers: [likely, { ...unlikely, kind: 'outline' }],
    });
  };

  /** `ifSame` is the answer, as a Button's props, that puts this match away instead. */
  const beforeValidating = (match, proceed, ifSame) => {
    const validated = othersThatDay(match).filter(({ status }) => status === 'approved');
    const validate = () => proceed(rematchOf(validated));
    const unasked = validated.filter(other => !areDistinct(match, other));
    if (unasked.length === 0) return validate();
    return setAsking({
      title: 'Did you play twice that day?',
      message: `This is already validated: ${describe(unasked, me)}. Validating another counts as a second match.`,
      answers: [
        { label: 'Yes, validate this too', onPress: validate },
        ifSame && { kind: 'outline', ...ifSame },
      ],
    });
  };

  const confirmSheet = asking && <ConfirmSheet {...asking} onClose={() => setAsking(null)} />;
  return { beforeSaving, beforeValidating, confirmSheet };
};
