import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { colors, spacing } from '../../../theme';
import { dayOfMoment, formatDay } from '../../../utils/days';
import { differences } from '../../../utils/matchText';
import { joinDetails } from '../../../utils/words';
import Changes from '../../matches/components/Changes';
import { answerOf, headingOf, isCorrection, recordedBy, stepsOf } from '../history';

const Step = ({ heading, moment, children }) => (
  <View style={styles.step}>
    <Text kind="label">{joinDetails(heading, formatDay(dayOfMoment(moment)))}</Text>
    {children}
  </View>
);

const MatchHistory = ({ match, me }) => {
  const answer = answerOf(match, me);
  return (
    <Card title="History">
      <Step heading={recordedBy(match, me)} moment={match.created_at} />
      {stepsOf(match).map((step, index) => (
        <Step key={index} heading={headingOf(match, step, me)} moment={step.created_at}>
          <Changes
            changes={differences(match, step.previous, step, me)}
            verb={isCorrection(step) ? 'Suggested' : 'Changed to'}
          />
          {step.note ? <Text kind="detail">{`“${step.note}”`}</Text> : null}
        </Step>
      ))}
      {answer && <Step heading={answer} moment={match.updated_at} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  step: {
    gap: spacing[4],
    paddingTop: spacing[12],
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});

export default MatchHistory;
