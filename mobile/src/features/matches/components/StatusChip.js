import { StyleSheet, View } from 'react-native';

import { statusLabel } from '../../../../../rules/matches';
import Text from '../../../components/Text';
import { colors, radius, spacing } from '../../../theme';

export const chipLabel = match => (match.unsent ? 'Not synced' : statusLabel(match.status));

const toneOf = match => {
  if (match.unsent) return match.held ? 'danger' : 'muted';
  return match.status === 'approved' ? 'good' : 'waiting';
};

const StatusChip = ({ match }) => (
  <View style={[styles.chip, { backgroundColor: colors[`${toneOf(match)}Tint`] }]}>
    <Text kind="caption" tone={toneOf(match)}>
      {chipLabel(match)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing[8],
    paddingVertical: spacing[4],
    borderRadius: radius.round,
  },
});

export default StatusChip;
