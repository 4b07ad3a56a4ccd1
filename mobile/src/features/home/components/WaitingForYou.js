import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { rivalKey, rivalOf } from '../../../../../rules/matches';
import Button from '../../../components/Button';
import { cardStyle } from '../../../components/Card';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { filtersChanged } from '../../../data/filters/filtersSlice';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { selectWaiting } from '../../../data/timeline/timeline';
import { colors, spacing } from '../../../theme';
import { formatDay } from '../../../utils/days';
import { formatNumber, joinDetails } from '../../../utils/words';
import { answerRoute } from '../../matches/answerRoute';

const GROUPS_SHOWN = 3;

/** One row per player and kind of question, so that a batch from one of them buries nobody. */
const groupsOf = (waiting, me) => {
  const groups = new Map();
  for (const match of waiting) {
    const key = `${match.status} ${rivalKey(match, me)}`;
    if (!groups.has(key)) groups.set(key, { key, first: match, count: 0 });
    groups.get(key).count += 1;
  }
  return [...groups.values()];
};

const titleOf = ({ first, count }, me) => {
  const [did, what] =
    first.status === 'disputed' ? ['suggested', 'correction'] : ['recorded', 'result'];
  const howMany = count === 1 ? `a ${what}` : `${formatNumber(count)} ${what}s`;
  return `${rivalOf(first, me).display_name} ${did} ${howMany}`;
};

const WaitingForYou = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const me = useSelector(selectPlayerId);
  const waiting = useSelector(selectWaiting);
  if (waiting.length === 0) return null;

  const groups = groupsOf(waiting, me);
  return (
    <View style={styles.section}>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} kind="overline" tone="accent" style={styles.title}>
          Waiting for you
        </Text>
        {waiting.length > Math.min(groups.length, GROUPS_SHOWN) && (
          <Button
            kind="link"
            label={`List all ${formatNumber(waiting.length)}`}
            style={styles.listAll}
            onPress={() => dispatch(filtersChanged({ status: 'waiting', rival: null }))}
          />
        )}
      </View>
      {groups.slice(0, GROUPS_SHOWN).map(group => (
        <Row
          key={group.key}
          icon={group.first.status === 'disputed' ? 'swap-horizontal' : 'clipboard-check-outline'}
          title={titleOf(group, me)}
          subtitle={joinDetails(group.first.venue.name, formatDay(group.first.played_on))}
          end="chevron-right"
          onPress={() => navigation.navigate(...answerRoute(group.first))}
          style={[cardStyle, styles.row]}
        />
      ))}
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

export default WaitingForYou;
