import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { may } from '../../../../../rules/actions';
import { openCorrectionOf } from '../../../../../rules/matches';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import {
  approveMatch,
  declineMatch,
  undeclineMatch,
  withdrawCorrection,
} from '../../../data/matches/matchThunks';
import { resultPhrase } from '../../../utils/matchText';
import { useSameDayWarning } from '../../matches/useSameDayWarning';
import { useAnswering } from '../useAnswering';
import NextWaiting from './NextWaiting';

/**
 * What the player who was named can do about a match that is not yet validated. While these are
 * `secondary` to a question about its twin, approving is left to that question.
 */
const OpponentActions = ({ match, me, secondary }) => {
  const navigation = useNavigation();
  const { answer, stateOf, sentence } = useAnswering();
  const sameDay = useSameDayWarning();
  const [declining, setDeclining] = useState(false);

  const { id, version, declined, recorder } = match;
  const decline = () => answer('decline', declineMatch({ id }));
  const approve = () =>
    sameDay.beforeValidating(
      match,
      aboutTwins => answer('approve', approveMatch({ id, version, ...aboutTwins })),
      { label: 'No, decline this one', onPress: decline },
    );

  const canApprove = may('approve', match, me) && !declined && !secondary;
  const correction = openCorrectionOf(match);
  const consequence = correction
    ? 'Approving drops your correction and locks this.'
    : 'Approving locks the result.';
  const result = resultPhrase('opponent', match, recorder.display_name);
  const told = recorder.deleted ? '' : `, and ${recorder.display_name} sees that you declined it`;

  return (
    <ActionBar sentence={!secondary && sentence(canApprove && `${result}. ${consequence}`)}>
      {canApprove && (
        <Button
          {...stateOf('approve')}
          label="Approve"
          kind={correction ? 'outline' : 'primary'}
          onPress={approve}
        />
      )}
      {may('correct', match, me) && !declined && (
        <Button
          {...stateOf('correct')}
          label="Suggest correction"
          kind="outline"
          onPress={() => navigation.navigate('SuggestCorrection', { id })}
        />
      )}
      {may('withdraw', match, me) && (
        <Button
          {...stateOf('withdraw')}
          label="Withdraw correction"
          kind="outline"
          onPress={() => answer('withdraw', withdrawCorrection({ matchId: id, id: correction.id }))}
        />
      )}
      {(declined || correction) && !secondary && <NextWaiting match={match} me={me} />}
      {declined ? (
        <Button
          {...stateOf('undo')}
          label="Undo: I did play this"
          kind="outline"
          onPress={() => answer('undo', undeclineMatch({ id }))}
        />
      ) : (
        <Button
          {...stateOf('decline')}
          label="I didn't play this"
          kind="quiet"
          onPress={() => setDeclining(true)}
        />
      )}
      {declining && (
        <ConfirmSheet
          title="Decline this match?"
          message={`It leaves your list and statistics${told}. You can undo this under the Declined filter on Home.`}
          answers={[{ label: 'Decline', kind: 'danger', onPress: decline }]}
          onClose={() => setDeclining(false)}
        />
      )}
      {sameDay.confirmSheet}
    </ActionBar>
  );
};

export default OpponentActions;
