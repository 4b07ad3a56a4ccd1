import { ScrollView, StyleSheet, View } from 'react-native';

import { gap } from '../theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Text from './Text';

/** A titled bottom sheet. A `tall` one fills the screen and leaves scrolling to its children. */
const Sheet = ({ title, tall, onClose, children }) => (
  <Overlay label={title} tall={tall} onClose={onClose}>
    <View style={styles.top}>
      <Text role="heading" kind="title" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
    </View>
    {tall ? (
      children
    ) : (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    )}
  </Overlay>
);

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: gap[16], paddingRight: gap[4] },
  title: { flex: 1, paddingVertical: gap[8] },
  content: { gap: gap[12], paddingHorizontal: gap[16], paddingBottom: gap[8] },
});

export default Sheet;
