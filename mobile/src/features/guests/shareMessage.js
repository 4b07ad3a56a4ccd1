import { awaitedPlayer } from '../../../../rules/actions';
import { rivalOf, roleOf } from '../../../../rules/matches';
import { NO_VENUE } from '../../../../rules/venues';
import { APP_URL } from '../../services/serverAddress';
import { formatDay } from '../../utils/days';
import { resultPhrase } from '../../utils/matchText';
import { formatNumber } from '../../utils/words';

/** A reminder or the result, whichever fits the match. */
export const shareMessage = (match, me) => {
  const rival = rivalOf(match, me);
  const where = match.venue_id === NO_VENUE.id ? '' : `at ${match.venue.name} `;
  const whereAndWhen = `${where}on ${formatDay(match.played_on)}`;
  const told = name => `${resultPhrase(roleOf(match, me), match, name, 'I')} ${whereAndWhen}`;

  if (!rival.id || match.unsent || awaitedPlayer(match) !== rival.id) {
    const proof = match.status === 'approved' ? ', confirmed by us both' : '';
    return `Squash: ${told(rival.display_name)}${proof}.`;
  }
  const link = `${APP_URL}match/${match.id}`;
  return match.status === 'disputed'
    ? `I suggested a correction to our match ${whereAndWhen}. Please review it in Squash Match Record: ${link}`
    : `${told('you')}. Please confirm the result in Squash Match Record: ${link}`;
};

/** The token is in the fragment, which a browser sends to no server. */
export const invitationMessage = ({ played }, token) => {
  const [matches, them] =
    played === 1
      ? ['our squash match', 'it']
      : [`our ${formatNumber(played)} squash matches`, 'them'];
  return `I recorded ${matches}. Confirm ${them} in Squash Match Record: ${APP_URL}invite#${token}`;
};
