import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, gap, palette, WIDEST } from '../theme';
import { useModalTurn } from './useModalTurn';

/** A panel that rises from the bottom, clear of the keyboard, for as long as it is rendered. */
const Overlay = ({ label, tall, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  if (!useModalTurn()) return null;
  return (
    <Modal
      isVisible
      aria-label={label}
      animationInTiming={180}
      backdropTransitionInTiming={180}
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.75}
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.stage, { paddingTop: insets.top + gap[24] }]}
      >
        <View
          style={[styles.panel, tall && styles.tall, { paddingBottom: insets.bottom + gap[8] }]}
        >
          <View style={styles.handle} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: WIDEST,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.sheet,
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: gap[8],
    borderRadius: corner.round,
    backgroundColor: palette.line,
  },
});

export default Overlay;
