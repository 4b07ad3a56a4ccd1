import { StyleSheet, View } from 'react-native';

import { statusLabel } from '../../../../../rules/matches';
import Text from '../../../components/Text';
import { corner, gap, palette } from '../../../theme';

export const chipLabel = match => (match.unsent ? 'Not synced' : statusLabel(match.status));

const toneOf = match => {
  if (match.unsent) return match.held ? 'danger' : 'muted';
  return match.status === 'approved' ? 'good' : 'waiting';
};

const StatusChip = ({ match }) => (
  <View style={[styles.chip, { backgroundColor: palette[`${toneOf(match)}Tint`] }]}>
    <Text kind="caption" tone={toneOf(match)}>
      {chipLabel(match)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: gap[8],
    paddingVertical: gap[4],
    borderRadius: corner.round,
  },
});

export default StatusChip;
