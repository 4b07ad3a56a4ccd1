import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import { cardStyle } from '../../../components/Card';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { filtersChanged, NO_FILTERS } from '../../../data/filters/filtersSlice';
import { selectApprovable, SMALLEST_BULK } from '../../../data/timeline/approvable';
import { selectQuestions } from '../../../data/timeline/questions';
import { colors, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/words';
import { selectMatchesInQuestion, selectWaitingRows } from '../waitingRows';

const ROWS_SHOWN = 3;

/** What the player has to answer, whatever the filters. Once it is all `listed` below, the rows go. */
const WaitingForYou = ({ listed }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const rows = useSelector(selectWaitingRows);
  const approvable = useSelector(selectApprovable);
  const questions = useSelector(selectQuestions);
  const matches = useSelector(selectMatchesInQuestion);
  if (rows.length === 0) return null;

  const shown = rows.slice(0, listed ? 0 : ROWS_SHOWN);
  // The results of one player alone are approved together from that player's row.
  const isFromSeveral = approvable.some(match => match.recorder_id !== approvable[0].recorder_id);
  const offersBulk = approvable.length >= SMALLEST_BULK && (listed || isFromSeveral);
  return (
    <View style={styles.section}>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} kind="overline" tone="accent" style={styles.title}>
          Waiting for you
        </Text>
        {!listed && questions.length > shown.length && (
          <Button
            kind="link"
            label={`List all ${formatNumber(matches.length)}`}
            style={styles.listAll}
            onPress={() => dispatch(filtersChanged({ ...NO_FILTERS, status: 'waiting' }))}
          />
        )}
      </View>
      {shown.map(({ key, route, ...words }) => (
        <Row
          key={key}
          {...words}
          end="chevron-right"
          onPress={() => navigation.navigate(...route)}
          style={[cardStyle, styles.row]}
        />
      ))}
      {offersBulk && (
        <Button
          kind="outline"
          label="Approve several at once"
          onPress={() => navigation.navigate('ApproveMany')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  listAll: { marginVertical: -spacing[8], paddingHorizontal: 0 },
  title: { flexShrink: 1 },
  section: { gap: spacing[8] },
  row: {
    paddingHorizontal: spacing[12],
    borderColor: colors.accentDim,
    backgroundColor: colors.accentFaint,
  },
});

export default memo(WaitingForYou);
