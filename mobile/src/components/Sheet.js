import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import BottomModal from './BottomModal';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';
import Text from './Text';
import ToastSlot from './ToastSlot';

/** A titled bottom sheet. A `tall` one fills the screen and leaves scrolling to its children. */
const Sheet = ({ title, tall, onClose, children }) => (
  <BottomModal label={title} tall={tall} onClose={onClose}>
    <ToastSlot style={styles.toast} />
    <View style={styles.top}>
      <Text role="heading" kind="title" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
    </View>
    {tall ? (
      children
    ) : (
      <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
    )}
  </BottomModal>
);

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing[16], marginTop: spacing[8] },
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
