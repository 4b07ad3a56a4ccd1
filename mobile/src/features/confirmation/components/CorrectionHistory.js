import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { colors, spacing } from '../../../theme';
import { dayOfMoment, formatDay } from '../../../utils/days';
import { differences } from '../../../utils/matchText';
import { joinDetails } from '../../../utils/words';
import Changes from '../../matches/components/Changes';

const STATES = { open: 'Waiting for review', accepted: 'Accepted', rejected: 'Rejected' };

const CorrectionHistory = ({ match, me }) => (
  <Card title="Corrections">
    {match.corrections.length === 0 && (
      <Text kind="detail" tone="muted">
        None so far
      </Text>
    )}
    {match.corrections.map(correction => (
      <View key={correction.id} style={styles.correction}>
        <Text kind="label">
          {joinDetails(
            STATES[correction.state],
            `suggested by ${match.opponent_id === me ? 'you' : match.opponent.display_name}`,
            formatDay(dayOfMoment(correction.created_at)),
          )}
        </Text>
        <Changes changes={differences(match, correction.previous, correction)} verb="Suggested" />
        {correction.note ? <Text kind="detail">{`“${correction.note}”`}</Text> : null}
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  correction: {
    gap: spacing[4],
    paddingTop: spacing[12],
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});

export default CorrectionHistory;
