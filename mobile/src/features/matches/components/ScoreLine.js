import { StyleSheet, View } from 'react-native';

import Text from '../../../components/Text';
import { spacing } from '../../../theme';

/** A player's name and their games, so that no score can be read backwards. */
const ScoreLine = ({ name, games, marked, kind = 'heading' }) => (
  <View style={styles.line}>
    <Text kind={marked ? 'strong' : 'body'} tone={marked ? 'accent' : 'text'} style={styles.name}>
      {name}
    </Text>
    <Text kind={kind} tone={marked ? 'accent' : 'text'}>
      {games}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  name: { flex: 1 },
});

export default ScoreLine;
