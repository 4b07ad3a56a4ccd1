import { createSelector } from '@reduxjs/toolkit';

import { rivalKey, rivalOf } from '../../../../rules/matches';
import { selectPlayerId } from '../../data/session/sessionSlice';
import { selectApprovable, SMALLEST_BULK } from '../../data/timeline/approvable';
import { selectQuestions } from '../../data/timeline/questions';
import { formatDay } from '../../utils/days';
import { formatDaySpan } from '../../utils/daySpan';
import { formatNumber, joinDetails } from '../../utils/words';
import { answerRoute, twinsRoute } from '../matches/answerRoute';

const some = (count, one, many = `${one}s`) =>
  count === 1 ? `a ${one}` : `${formatNumber(count)} ${many}`;

const QUESTIONS = {
  twins: {
    icon: 'content-duplicate',
    title: (name, count) => `You and ${name} both recorded ${some(count, 'match', 'matches')}`,
  },
  result: {
    icon: 'clipboard-check-outline',
    title: (name, count) => `${name} recorded ${some(count, 'result')}`,
  },
  correction: {
    icon: 'swap-horizontal',
    title: (name, count) => `${name} suggested ${some(count, 'correction')}`,
  },
  declined: {
    icon: 'account-question-outline',
    title: (name, count) => `${name} declined ${some(count, 'result')}`,
  },
};

const routeOf = (questions, approvableIds) => {
  const [{ kind, match }] = questions;
  if (kind === 'twins') return twinsRoute(questions.map(({ pair }) => pair));
  const approvable = questions.filter(question => approvableIds.has(question.match.id));
  return approvable.length >= SMALLEST_BULK
    ? ['ApproveMany', { playerId: match.recorder_id }]
    : answerRoute(match);
};

const subtitleOf = questions => {
  const [latest, earliest] = [questions[0].match, questions.at(-1).match];
  if (latest.played_on !== earliest.played_on) {
    return formatDaySpan(earliest.played_on, latest.played_on);
  }
  const atOneVenue = questions.every(({ match }) => match.venue_id === latest.venue_id);
  return joinDetails(atOneVenue && latest.venue.name, formatDay(latest.played_on));
};

/** One row per player and kind of question, so that a batch from one of them buries nobody. */
export const selectWaitingRows = createSelector(
  [selectQuestions, selectApprovable, selectPlayerId],
  (questions, approvable, me) => {
    const groups = new Map();
    for (const question of questions) {
      const key = `${question.kind} ${rivalKey(question.match, me)}`;
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(question);
    }
    const approvableIds = new Set(approvable.map(({ id }) => id));
    return [...groups].map(([key, group]) => {
      const { icon, title } = QUESTIONS[group[0].kind];
      return {
        key,
        icon,
        title: title(rivalOf(group[0].match, me).display_name, group.length),
        subtitle: subtitleOf(group),
        route: routeOf(group, approvableIds),
      };
    });
  },
);

/** The matches that those questions are about, both twins included. */
export const selectMatchesInQuestion = createSelector([selectQuestions], questions => [
  ...new Set(questions.flatMap(({ match, pair }) => (pair ? [pair.theirs, pair.own] : [match]))),
]);
