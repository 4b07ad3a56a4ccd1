import { useEffect, useState } from 'react';

import { may } from '../../../../../rules/actions';
import { openCorrectionOf } from '../../../../../rules/matches';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { acceptCorrection, deleteMatch, rejectCorrection } from '../../../data/matches/matchThunks';
import { differences, resultPhrase, standingSentence } from '../../../utils/matchText';
import { listOf } from '../../../utils/words';
import { useAlertsRead } from '../../inbox/useAlertsRead';
import { withMatch } from '../../matches/components/withMatch';
import { useSameDayWarning } from '../../matches/useSameDayWarning';
import Versions from '../components/Versions';
import { useAnswering } from '../useAnswering';

const HOW_MANY = [null, 'one change', 'two changes', 'three changes'];

const ReviewCorrectionScreen = ({ match, me, navigation }) => {
  const { answer, saving, stateOf, sentence } = useAnswering();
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
    const withdrawn = correction?.closed_by === 'withdrawal';
    return (
      <Screen solid title="Review correction">
        <EmptyState
          icon="swap-horizontal"
          title={`This correction ${withdrawn ? 'was withdrawn' : 'is no longer open'}`}
          message={standingSentence(match, me)}
          action={{ label: 'See the match', onPress: () => setAnswered(true) }}
        />
      </Screen>
    );
  }

  const review = (name, verdict, aboutTwins) =>
    answer(name, verdict({ matchId: id, id: correctionId, aboutTwins }), () => setAnswered(true));
  const accept = () =>
    sameDay.beforeValidating(
      { ...match, played_on: correction.played_on },
      aboutTwins => review('accept', acceptCorrection, aboutTwins),
      {
        label: 'No, delete this one',
        onPress: () => answer('delete', deleteMatch({ id }), navigation.goBack),
      },
    );

  const name = match.opponent.display_name;
  const changes = differences(match, correction.previous, correction);
  return (
    <Screen
      solid
      title="Review correction"
      actionBar={
        <ActionBar
          sentence={sentence(
            `Accepting validates it: ${resultPhrase('recorder', correction, name, 'you')}.`,
          )}
        >
          <Button {...stateOf('accept')} label="Accept" onPress={accept} />
          <Button
            {...stateOf('reject')}
            kind="outline"
            label="Reject"
            onPress={() => review('reject', rejectCorrection)}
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
      <Versions
        match={match}
        me={me}
        differs="changed"
        first={{ title: 'Original', result: correction.previous }}
        second={{ title: 'Proposed', result: correction }}
      />
      {correction.note ? (
        <Card title="Their note">
          <Text>{correction.note}</Text>
        </Card>
      ) : null}
      {sameDay.confirmSheet}
    </Screen>
  );
};

export default withMatch(ReviewCorrectionScreen);
