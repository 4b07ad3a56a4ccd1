import { StyleSheet, View } from 'react-native';

import Text from '../../../components/Text';
import { gap } from '../../../theme';

/** A player's name and their games, so that no score can be read backwards. */
const ScoreLine = ({ name, games, marked, kind = 'heading' }) => (
  <View style={styles.line}>
    <Text kind={marked ? 'strong' : 'body'} tone={marked ? 'ball' : 'ink'} style={styles.name}>
      {name}
    </Text>
    <Text kind={kind} tone={marked ? 'ball' : 'ink'}>
      {games}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: gap[8] },
  name: { flex: 1 },
});

export default ScoreLine;
