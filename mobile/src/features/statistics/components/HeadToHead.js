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
const DIGIT_WIDTH = 9;
const ROW_PADDING = 15;
const COLUMNS = { played: 'played', wins: 'won', losses: 'lost', draws: 'drawn' };

const HeadToHead = ({ rows, onOpen }) => {
  const largeText = useLargeText();
  const digits = Math.max(2, String(rows[0].played).length);
  const cellWidth = digits * DIGIT_WIDTH * useTextScale() + spacing[12];
  const [shown, setShown] = useState(FIRST_ROWS);
  const rivals = useMemo(() => withTags(rows.map(({ rival }) => rival)), [rows]);

  const cells = (textOf, props) =>
    Object.keys(COLUMNS).map(column => (
      <Text key={column} align="right" style={{ width: cellWidth }} {...props}>
        {textOf(column)}
      </Text>
    ));
  const roomForCells = { width: cellWidth * Object.keys(COLUMNS).length };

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
                style={[styles.row, !largeText && styles.abreast]}
              >
                <Text kind="label" style={styles.name}>
                  {name}
                </Text>
                {largeText ? (
                  <Text kind="detail" tone="muted">
                    {spelt.replace(/ (?=\d)/g, '\u00A0')}
                  </Text>
                ) : (
                  <Text kind="label" style={roomForCells}>
                    {' '}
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
  row: { paddingVertical: ROW_PADDING, borderTopWidth: 1, borderTopColor: colors.hairline },
  // A name that does not fit beside its numbers sends them to the next line, and stays whole.
  abreast: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-start' },
  name: { flexShrink: 1 },
  cells: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingBottom: ROW_PADDING,
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});

export default HeadToHead;
