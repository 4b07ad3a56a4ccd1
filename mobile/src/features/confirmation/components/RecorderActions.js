import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { isFrozen, may } from '../../../../../rules/actions';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { deleteMatch, keepMatch } from '../../../data/matches/matchThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { ALREADY_APPROVED } from '../../../data/sending/delivery';
import { discardMatch } from '../../../data/sending/sendingThunks';
import { spacing } from '../../../theme';
import GuestActions from '../../guests/components/GuestActions';
import HeldActions from '../../outbox/components/HeldActions';
import { stepsOf } from '../history';
import NextWaiting from './NextWaiting';

/**
 * What the recorder can do about a match that is not yet validated, sent or not. These are
 * `secondary` while a question about its twin is open.
 */
const RecorderActions = ({ match, me, secondary }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, unsent } = match;
  const cutOff = useSelector(selectOffline) && !unsent;
  const { save, saving } = useSaving();
  const [removing, setRemoving] = useState(false);

  const verb = unsent ? 'Discard' : 'Delete';
  const remove = () =>
    save(async () => {
      await dispatch(unsent ? discardMatch(id) : deleteMatch({ id })).unwrap();
      navigation.goBack();
    }, 'remove');
  const isInBothRecords = match.opponent_id && !unsent && !match.declined && !isFrozen(match);
  const canKeep = may('keep', match, me) && !match.kept && !secondary;
  const isAnswered = match.declined ? match.kept : stepsOf(match).at(-1)?.closed_by === 'review';

  if (match.held?.code === ALREADY_APPROVED) {
    return (
      <ActionBar>
        <Button
          label="Keep the approved version"
          onPress={() => save(() => dispatch(discardMatch(id)).unwrap())}
        />
      </ActionBar>
    );
  }

  return (
    <ActionBar sentence={cutOff && 'Changing a sent match needs a connection.'}>
      {may('accept', match, me) && (
        <Button
          label="Review correction"
          onPress={() => navigation.navigate('ReviewCorrection', { id })}
        />
      )}
      {isAnswered && !secondary && <NextWaiting match={match} me={me} />}
      {canKeep && (
        <Button
          kind="outline"
          label="Keep it in my record"
          busy={saving === 'keep'}
          disabled={cutOff}
          onPress={() => save(() => dispatch(keepMatch({ id })).unwrap(), 'keep')}
        />
      )}
      {match.held && <HeldActions match={match} me={me} />}
      {!match.opponent_id && !unsent && <GuestActions match={match} />}
      <View style={styles.pair}>
        {(unsent || may('edit', match, me)) && (
          <Button
            kind="outline"
            label="Edit"
            disabled={cutOff}
            onPress={() => navigation.navigate('EditMatch', { id })}
            style={styles.half}
          />
        )}
        <Button
          kind="danger"
          label={verb}
          busy={saving === 'remove'}
          disabled={cutOff}
          onPress={() => setRemoving(true)}
          style={styles.half}
        />
      </View>
      {removing && (
        <ConfirmSheet
          title={`${verb} this match?`}
          message={`It leaves your record${isInBothRecords ? " and your opponent's" : ''}. This cannot be undone.`}
          answers={[{ label: `${verb} match`, kind: 'danger', onPress: remove }]}
          onClose={() => setRemoving(false)}
        />
      )}
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
  half: { flexGrow: 1, minWidth: '45%' },
});

export default RecorderActions;
