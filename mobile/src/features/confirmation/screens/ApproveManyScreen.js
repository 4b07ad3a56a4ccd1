import { useSelector } from 'react-redux';

import { isFrozen } from '../../../../../rules/actions';
import { approveMany, isApproved } from '../../../data/matches/bulkThunks';
import { selectResultsToConfirm } from '../../../data/timeline/approvable';
import { selectAllTwins } from '../../../data/timeline/twins';
import { formatDay } from '../../../utils/days';
import { resultPhrase } from '../../../utils/matchText';
import { countOf, joinDetails } from '../../../utils/words';
import Checklist from '../components/Checklist';
import { useFindMatch } from '../useFindMatch';

const reasonToLeaveOut = (seen, match, twins) => {
  if (!match) return 'it is no longer in your record';
  if (match.declined) return 'you declined it';
  if (isFrozen(match)) return 'its recorder deleted their account';
  if (match.corrections.length > 0) return 'you suggested a correction';
  if (twins.has(match.id)) return 'you also recorded a match that day';
  return match.version !== seen.version && 'it has changed since this list opened';
};

/** The results that wait for the player, from everyone or from the route's `playerId`. */
const ApproveManyScreen = ({ route }) => {
  const playerId = route.params?.playerId;
  const results = useSelector(selectResultsToConfirm);
  const twins = useSelector(selectAllTwins);
  const find = useFindMatch();

  const describe = seen => {
    const match = find(seen.id) ?? seen;
    return {
      title: resultPhrase('opponent', match, match.recorder.display_name),
      subtitle: joinDetails(formatDay(match.played_on), match.venue.name),
      route: ['MatchDetail', { id: match.id }],
    };
  };

  return (
    <Checklist
      title="Results to confirm"
      intro="Untick any that you are not sure of. Approving locks the rest."
      empty="No results are waiting for you"
      items={playerId ? results.filter(match => match.recorder_id === playerId) : results}
      describe={describe}
      standingOf={seen =>
        isApproved(seen, find)
          ? { done: true }
          : { leftOut: reasonToLeaveOut(seen, find(seen.id), twins) }
      }
      labelFor={count => `Approve ${countOf(count, 'result')}`}
      action={approveMany}
    />
  );
};

export default ApproveManyScreen;
