import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { cardStyle } from '../../../components/Card';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { selectUnsentCount } from '../../../data/outbox/outboxSlice';
import { spacing } from '../../../theme';
import { matchCount, unsentCount } from '../../../utils/words';
import JoinedGuestNotice from '../../guests/components/JoinedGuestNotice';
import { twinsRoute } from '../../matches/answerRoute';
import { selectCountedTwins } from '../statisticsSlice';

/** Why the figures may be too low or too high. */
const CountingNotes = () => {
  const navigation = useNavigation();
  const twins = useSelector(selectCountedTwins);
  const unsent = useSelector(selectUnsentCount);
  return (
    <>
      {twins.length > 0 && (
        <Row
          icon="content-duplicate"
          title={`${twins.length === 1 ? 'A match' : matchCount(twins.length)} may be there twice`}
          subtitle="Recorded by both players"
          end="chevron-right"
          onPress={() => navigation.navigate(...twinsRoute(twins))}
          style={[cardStyle, styles.twins]}
        />
      )}
      <JoinedGuestNotice />
      {unsent > 0 && (
        <Text kind="detail" tone="muted">
          {`Not counted yet: ${unsentCount(unsent)}.`}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({ twins: { paddingHorizontal: spacing[12] } });

export default CountingNotes;
