import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { taggedName, withTags } from '../../../data/timeline/rivals';
import { useTextScale } from '../../../services/textScale';
import { colors, spacing } from '../../../theme';
import { useLargeText } from '../../../theme/useLargeText';
import { formatNumber } from '../../../utils/words';

const FIRST_ROWS = 8;
const MORE_ROWS = 50;
const CELL_WIDTH = 42;
const COLUMNS = { played: 'played', wins: 'won', losses: 'lost', draws: 'drawn' };

const HeadToHead = ({ rows, onOpen }) => {
  const largeText = useLargeText();
  const cellWidth = CELL_WIDTH * useTextScale();
  const [shown, setShown] = useState(FIRST_ROWS);
  const rivals = useMemo(() => withTags(rows.map(({ rival }) => rival)), [rows]);

  const cells = (textOf, props) =>
    Object.keys(COLUMNS).map(column => (
      <Text key={column} align="right" style={{ width: cellWidth }} {...props}>
        {textOf(column)}
      </Text>
    ));
  const clearOfCells = !largeText && { paddingRight: cellWidth * Object.keys(COLUMNS).length };

  return (
    <Card title="Head-to-head">
      <View>
        {!largeText && (
          <View aria-hidden style={styles.heads}>
            {cells(column => COLUMNS[column][0].toUpperCase(), { kind: 'caption', tone: 'muted' })}
          </View>
        )}
        {rows.slice(0, shown).map((row, index) => {
          const name = taggedName(rivals[index]);
          const spelt = Object.entries(COLUMNS)
            .map(([column, word]) => `${word} ${formatNumber(row[column])}`)
            .join(', ');
          return (
            <View key={row.key}>
              <Touchable
                label={`${name}: ${spelt}`}
                onPress={() => onOpen(row.key)}
                style={[styles.row, clearOfCells]}
              >
                <Text kind="label">{name}</Text>
                {largeText && (
                  <Text kind="detail" tone="muted">
                    {spelt}
                  </Text>
                )}
              </Touchable>
              {/* Bare numbers mean nothing read aloud, so they lie over the button and not in it. */}
              {!largeText && (
                <View aria-hidden style={[StyleSheet.absoluteFill, styles.cells]}>
                  {cells(column => row[column], { kind: 'label' })}
                </View>
              )}
            </View>
          );
        })}
        {rows.length > shown && (
          <Button
            kind="link"
            label={`Show more (${formatNumber(rows.length - shown)} left)`}
            onPress={() => setShown(shown + MORE_ROWS)}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  heads: { flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: spacing[4] },
  row: { paddingVertical: spacing[8], borderTopWidth: 1, borderTopColor: colors.hairline },
  cells: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});

export default HeadToHead;
