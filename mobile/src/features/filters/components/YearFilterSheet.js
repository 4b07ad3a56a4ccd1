import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { colors, radius, spacing } from '../../../theme';
import { useLargeText } from '../../../theme/useLargeText';
import { matchCount } from '../../../utils/words';
import { selectYearChoices } from '../choices';

const GUTTER = spacing[4];

/** Every year with a match, in a grid that shows a whole career at once. */
const YearFilterSheet = ({ within, onPick, onClose }) => {
  const years = useSelector(selectYearChoices);
  const cell = useLargeText() ? styles.third : styles.fifth;
  return (
    <Sheet title="Filter by year" onClose={onClose}>
      <View style={styles.grid}>
        {years.map(({ year, played }) => (
          <View key={year} style={[styles.cell, cell]}>
            <Touchable
              label={`${year}, ${matchCount(played)}`}
              onPress={() => onPick(year)}
              style={styles.year}
            >
              <Text kind="strong" align="center">
                {year}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
      {years.length === 0 && <Text tone="muted">{`You have no matches${within}.`}</Text>}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GUTTER },
  cell: { padding: GUTTER },
  fifth: { width: '20%' },
  third: { width: '33.3%' },
  year: { borderRadius: radius.control, borderWidth: 1, borderColor: colors.line },
});

export default YearFilterSheet;
