import { StyleSheet, View } from 'react-native';

import { cardStyle } from '../../../components/Card';
import Text from '../../../components/Text';
import { spacing } from '../../../theme';
import { useLargeText } from '../../../theme/useLargeText';
import { formatNumber } from '../../../utils/words';

const Totals = ({
  statistics: { winPercentage, played, wins, losses, draws, gamesWon, gamesLost },
}) => {
  const largeText = useLargeText();
  const rows = [
    {
      'Win percentage': winPercentage === null ? '—' : `${winPercentage}%`,
      'Matches played': played,
    },
    { Wins: wins, Losses: losses, Draws: draws },
    { 'Games won': gamesWon, 'Games lost': gamesLost },
  ];
  return (
    <View style={styles.rows}>
      {rows.map((row, index) => (
        <View key={index} style={[styles.rows, !largeText && styles.abreast]}>
          {Object.entries(row).map(([label, value]) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              style={[cardStyle, styles.tile, !largeText && styles.share]}
            >
              <Text kind="headline" tone={label === 'Win percentage' ? 'accent' : 'text'}>
                {formatNumber(value)}
              </Text>
              <Text kind="caption" tone="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing[8] },
  abreast: { flexDirection: 'row' },
  tile: { paddingHorizontal: spacing[12], paddingVertical: spacing[8] },
  share: { flex: 1 },
});

export default Totals;
