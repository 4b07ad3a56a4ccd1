import { StyleSheet, View } from 'react-native';

import IconButton from './IconButton';
import LiveText from './LiveText';

/** Steps through periods. A missing handler means that there is nothing that way. */
const Pager = ({ text, unit, onEarlier, onLater }) => (
  <View style={styles.pager}>
    <IconButton
      repeatable
      icon="chevron-left"
      tone="accent"
      label={`Earlier ${unit}`}
      disabled={!onEarlier}
      onPress={onEarlier}
    />
    <LiveText kind="label" align="center" style={styles.text}>
      {text}
    </LiveText>
    <IconButton
      repeatable
      icon="chevron-right"
      tone="accent"
      label={`Later ${unit}`}
      disabled={!onLater}
      onPress={onLater}
    />
  </View>
);

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

export default Pager;
