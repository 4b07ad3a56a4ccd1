import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { may } from '../../../../../rules/actions';
import { openCorrectionOf } from '../../../../../rules/matches';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { acceptCorrection, rejectCorrection } from '../../../data/matches/matchThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { spacing } from '../../../theme';
import { useLargeText } from '../../../theme/useLargeText';
import { differences, resultPhrase, standingOf } from '../../../utils/matchText';
import { listOf } from '../../../utils/words';
import { useAlertsRead } from '../../inbox/useAlertsRead';
import { withMatch } from '../../matches/components/withMatch';
import { useSameDayWarning } from '../../matches/useSameDayWarning';
import VersionCard from '../components/VersionCard';

const HOW_MANY = [null, 'one change', 'two changes', 'three changes'];

const ReviewCorrectionScreen = ({ match, me, navigation }) => {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const stacked = useLargeText();
  const { save, saving } = useSaving();
  const sameDay = useSameDayWarning();
  const [answered, setAnswered] = useState(false);
  // The correction that the screen opened with. A later one is never answered in its place.
  const [correctionId] = useState(may('accept', match, me) && openCorrectionOf(match).id);
  const correction = match.corrections.find(({ id }) => id === correctionId);
  useAlertsRead(match);

  const { id } = match;
  useEffect(() => {
    if (answered) navigation.popTo('MatchDetail', { id });
  }, [navigation, answered, id]);

  if (!correction || (correction.state !== 'open' && !saving && !answered)) {
    return (
      <Screen solid title="Review correction">
        <EmptyState
          icon="swap-horizontal"
          title="This correction is no longer open"
          message={`The match is now: ${standingOf(match, me)}.`}
          action={{ label: 'See the match', onPress: () => setAnswered(true) }}
        />
      </Screen>
    );
  }

  const answer = (name, change) =>
    save(async () => {
      await dispatch(change(correction.id)).unwrap();
      setAnswered(true);
    }, name);
  const accept = () =>
    sameDay.beforeValidating({ ...match, played_on: correction.played_on }, () =>
      answer('accept', acceptCorrection),
    );

  const name = match.opponent.display_name;
  const changes = differences(match, correction.previous, correction);
  const column = !stacked && styles.column;
  return (
    <Screen
      solid
      title="Review correction"
      actionBar={
        <ActionBar
          decisive
          sentence={
            offline
              ? 'Answering needs a connection.'
              : `Accepting validates it: ${resultPhrase('recorder', correction, name, 'you')}.`
          }
        >
          <Button label="Accept" busy={saving === 'accept'} disabled={offline} onPress={accept} />
          <Button
            kind="outline"
            label="Reject"
            busy={saving === 'reject'}
            disabled={offline}
            onPress={() => answer('reject', rejectCorrection)}
          />
        </ActionBar>
      }
    >
      <Text>
        {`${name} suggests `}
        <Text kind="strong" tone="accent">
          {HOW_MANY[changes.length]}
        </Text>
        {`: ${listOf(changes.map(({ label }) => `the ${label.toLowerCase()}`))}.`}
      </Text>
      <View style={[styles.versions, !stacked && styles.sideBySide]}>
        <VersionCard title="Original" match={match} result={correction.previous} style={column} />
        <VersionCard
          title="Proposed"
          match={match}
          result={correction}
          against={correction.previous}
          style={column}
        />
      </View>
      {correction.note ? (
        <Card title="Their note">
          <Text>{correction.note}</Text>
        </Card>
      ) : null}
      {sameDay.confirmSheet}
    </Screen>
  );
};

const styles = StyleSheet.create({
  versions: { gap: spacing[8] },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});

export default withMatch(ReviewCorrectionScreen);
