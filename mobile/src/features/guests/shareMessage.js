import { awaitedPlayer } from '../../../../rules/actions';
import { rivalOf, roleOf } from '../../../../rules/matches';
import { APP_URL } from '../../services/serverAddress';
import { formatDay } from '../../utils/days';
import { resultPhrase } from '../../utils/matchText';

/** An invitation, a reminder or the result, whichever fits the match. */
export const shareMessage = (match, me) => {
  const rival = rivalOf(match, me);
  const whereAndWhen = `at ${match.venue.name} on ${formatDay(match.played_on)}`;
  const told = name => `${resultPhrase(roleOf(match, me), match, name, 'I')} ${whereAndWhen}`;

  if (!rival.id) {
    return `I recorded our squash match: ${told('you')}. Join Squash Match Record to confirm it: ${APP_URL}`;
  }
  if (match.unsent || awaitedPlayer(match) !== rival.id) {
    const proof = match.status === 'approved' ? ', confirmed by us both' : '';
    return `Squash: ${told(rival.display_name)}${proof}.`;
  }
  return match.status === 'disputed'
    ? `I suggested a correction to our match ${whereAndWhen}. Please review it in Squash Match Record: ${APP_URL}`
    : `${told('you')}. Please confirm the result in Squash Match Record: ${APP_URL}`;
};
