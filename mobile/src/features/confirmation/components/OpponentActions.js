import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { may } from '../../../../../rules/actions';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { approveMatch, declineMatch, undeclineMatch } from '../../../data/matches/matchThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { resultPhrase } from '../../../utils/matchText';
import { useSameDayWarning } from '../../matches/useSameDayWarning';
import NextWaiting from './NextWaiting';

/** What the player who was named can do about a match that is not yet validated. */
const OpponentActions = ({ match, me }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const offline = useSelector(selectOffline);
  const { save, saving } = useSaving();
  const sameDay = useSameDayWarning();
  const [declining, setDeclining] = useState(false);

  const { id, version, declined, recorder } = match;
  const run = (name, change) => save(() => dispatch(change).unwrap(), name);
  const approve = () =>
    sameDay.beforeValidating(match, () => run('approve', approveMatch({ id, version })));
  const button = (name, props) => <Button {...props} busy={saving === name} disabled={offline} />;

  const canApprove = may('approve', match, me) && !declined;
  const disputed = match.status === 'disputed';
  const consequence = disputed
    ? 'Approving drops your correction and locks this.'
    : 'Approving locks the result.';
  const sentence = `${resultPhrase('opponent', match, recorder.display_name)}. ${consequence}`;

  return (
    <ActionBar
      decisive
      sentence={offline ? 'Answering needs a connection.' : canApprove && sentence}
    >
      {(declined || disputed) && <NextWaiting match={match} me={me} />}
      {canApprove &&
        button('approve', {
          label: 'Approve',
          kind: disputed ? 'outline' : 'primary',
          onPress: approve,
        })}
      {canApprove &&
        may('correct', match, me) &&
        button('correct', {
          label: 'Suggest correction',
          kind: 'outline',
          onPress: () => navigation.navigate('SuggestCorrection', { id }),
        })}
      {declined
        ? button('undo', {
            label: 'Undo: I did play this',
            kind: 'outline',
            onPress: () => run('undo', undeclineMatch({ id })),
          })
        : button('decline', {
            label: "I didn't play this",
            kind: 'quiet',
            onPress: () => setDeclining(true),
          })}
      {declining && (
        <ConfirmSheet
          title="Decline this match?"
          message={`It leaves your list and statistics, and ${recorder.display_name} sees that you declined it. You can undo this under the Declined filter on Home.`}
          answers={[
            {
              label: 'Decline',
              kind: 'danger',
              onPress: () => run('decline', declineMatch({ id })),
            },
          ]}
          onClose={() => setDeclining(false)}
        />
      )}
      {sameDay.confirmSheet}
    </ActionBar>
  );
};

export default OpponentActions;
