import { useSelector } from 'react-redux';

import { awaitedPlayer, MAX_UNANSWERED } from '../../../../../rules/actions';
import { playerTag } from '../../../../../rules/players';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { selectHistory } from '../../../data/history/historySlice';
import { countryName } from '../../../utils/countries';
import { formatNumber, joinDetails, matchCount } from '../../../utils/words';

const countUnanswered = (state, playerId) =>
  selectHistory(state).filter(
    match => match.opponent_id === playerId && awaitedPlayer(match) === playerId,
  ).length;

/** Confirms the player and the count before a guest's matches, `ids`, are linked. */
const LinkSheet = ({ guest, player, ids, match, onLink, onClose }) => {
  const unanswered = useSelector(state => countUnanswered(state, player.id));
  const several = ids.length > 1;
  const details = joinDetails(player.country && countryName(player.country), playerTag(player.id));
  const sentences = [
    `${player.display_name} (${details}) will see what you link, and be asked to confirm it.`,
    `You have ${matchCount(ids.length)} against ${guest.display_name}.`,
    unanswered + ids.length > MAX_UNANSWERED &&
      `At most ${formatNumber(MAX_UNANSWERED)} can wait for one player's answer, so the latest go first. You can link the rest later.`,
  ];
  return (
    <ConfirmSheet
      title={`Link to ${player.display_name}?`}
      message={sentences.filter(Boolean).join(' ')}
      answers={[
        {
          label: several ? `Link all ${matchCount(ids.length)}` : 'Link this match',
          onPress: () => onLink(ids),
        },
        several &&
          match && { label: 'Link this match', kind: 'outline', onPress: () => onLink([match.id]) },
      ]}
      onClose={onClose}
    />
  );
};

export default LinkSheet;
