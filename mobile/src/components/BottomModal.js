import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MAX_SHEET_WIDTH, radius, spacing } from '../theme';
import { guardPress } from './taps';
import TapShield from './TapShield';
import { LockedContext } from './Touchable';
import { useModalTurn } from './useModalTurn';

/** A panel that rises from the bottom, clear of the keyboard, for as long as it is rendered. */
const BottomModal = ({ label, tall, onClose, children }) => {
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
      onBackdropPress={guardPress(onClose)}
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.stage, { paddingTop: insets.top + spacing[24] }]}
      >
        <View
          style={[styles.panel, tall && styles.tall, { paddingBottom: insets.bottom + spacing[8] }]}
        >
          <View style={styles.handle} />
          <LockedContext value={false}>{children}</LockedContext>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing[8],
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
});

export default BottomModal;
