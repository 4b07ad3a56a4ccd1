import { useSelector } from 'react-redux';

import { isFrozen } from '../../../../../rules/actions';
import { settleTwins } from '../../../data/matches/bulkThunks';
import {
  areDistinct,
  countsOnce,
  selectAllTwins,
  selectTwinPairs,
} from '../../../data/timeline/twins';
import { formatDay } from '../../../utils/days';
import { resultPhrase } from '../../../utils/matchText';
import { formatNumber, joinDetails } from '../../../utils/words';
import { twinRoute } from '../../matches/answerRoute';
import Checklist from '../components/Checklist';
import { useFindMatch } from '../useFindMatch';

const isValidated = ({ status }) => status === 'approved';

const reasonToLeaveOut = (seen, find, twins) => {
  const [own, theirs] = [find(seen.own.id), find(seen.theirs.id)];
  if (!own || !theirs) return 'one of the copies is gone';
  if (areDistinct(own, theirs)) return 'you played twice';
  if (own.unsent) return 'yours is not synced';
  if (own.version !== seen.own.version || theirs.version !== seen.theirs.version) {
    return 'it has changed since this list opened';
  }
  if (isFrozen(theirs)) return 'the other player deleted their account';
  if (
    own.recorder_games !== theirs.opponent_games ||
    own.opponent_games !== theirs.recorder_games
  ) {
    return 'your scores differ';
  }
  const wouldValidate = !isValidated(own) && !isValidated(theirs);
  if (wouldValidate && own.corrections.length + theirs.corrections.length > 0) {
    return 'a correction was suggested';
  }
  const isCrowded = !seen.alike || (wouldValidate && twins.get(theirs.id).some(isValidated));
  return isCrowded && 'there are more matches that day';
};

const venuesOf = ({ own, theirs }) => {
  const [kept, dropped] = (isValidated(own) ? [own, theirs] : [theirs, own]).map(
    ({ venue }) => venue.name,
  );
  return kept === dropped ? kept : `${kept}, in place of ${dropped}`;
};

/** Every match that both players may have recorded, for one "Same match". */
const SettleTwinsScreen = () => {
  const pairs = useSelector(selectTwinPairs);
  const twins = useSelector(selectAllTwins);
  const find = useFindMatch();

  const describe = pair => {
    const { own, theirs } = pair;
    const left = [own, theirs].filter(({ id }) => find(id));
    return {
      title: resultPhrase('recorder', own, theirs.recorder.display_name),
      subtitle: joinDetails(formatDay(own.played_on), venuesOf(pair)),
      route: left.length === 1 ? ['MatchDetail', { id: left[0].id }] : twinRoute(pair),
    };
  };

  return (
    <Checklist
      title="Recorded by both"
      intro="You each recorded these. Untick any day on which you played twice. Each of the rest becomes one validated match, which is then locked."
      empty="No match is recorded twice"
      items={pairs.map(pair => ({ ...pair, id: pair.own.id + pair.theirs.id }))}
      describe={describe}
      standingOf={seen =>
        countsOnce(seen, find) ? { done: true } : { leftOut: reasonToLeaveOut(seen, find, twins) }
      }
      labelFor={count =>
        count === 1 ? 'Same match' : `Same match for these ${formatNumber(count)}`
      }
      action={settleTwins}
    />
  );
};

export default SettleTwinsScreen;
