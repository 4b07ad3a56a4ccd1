import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import BottomModal from './BottomModal';
import IconButton from './IconButton';
import Text from './Text';

/** A titled bottom sheet. A `tall` one fills the screen and leaves scrolling to its children. */
const Sheet = ({ title, tall, onClose, children }) => (
  <BottomModal label={title} tall={tall} onClose={onClose}>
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
  </BottomModal>
);

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing[16],
    paddingRight: spacing[4],
  },
  title: { flex: 1, paddingVertical: spacing[8] },
  content: { gap: spacing[12], paddingHorizontal: spacing[16], paddingBottom: spacing[8] },
});

export default Sheet;
