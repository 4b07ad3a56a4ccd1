import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '../services/textScale';
import { gap } from '../theme';
import Frame, { contentStyle } from './Frame';

const SHORTEST_FOR_A_FIXED_TRAY = 600;

/**
 * A scrolling screen with a `tray` of actions. The tray stays in view, unless it would crowd out
 * the content or sit under the keyboard (`typed`); then it scrolls at the end.
 */
const Screen = ({ tray, typed, inTabs, scrollRef, children, ...header }) => {
  const insets = useSafeAreaInsets();
  const roomy = useWindowDimensions().height / useTextScale() >= SHORTEST_FOR_A_FIXED_TRAY;
  const fixed = Boolean(tray) && roomy && !typed;
  const clearOfHomeBar = !inTabs && { paddingBottom: insets.bottom + gap[12] };
  return (
    <Frame {...header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        // A keyboard can then scroll a screen that has no controls.
        tabIndex={0}
        bottomOffset={gap[32]}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          contentStyle,
          header.solid && styles.belowSolid,
          !fixed && clearOfHomeBar,
        ]}
      >
        {children}
        {tray && !fixed ? <View style={styles.atEnd}>{tray}</View> : null}
      </KeyboardAwareScrollView>
      {fixed && <View style={[styles.fixed, clearOfHomeBar]}>{tray}</View>}
    </Frame>
  );
};

const styles = StyleSheet.create({
  belowSolid: { paddingTop: gap[16] },
  atEnd: { marginTop: 'auto' },
  fixed: { paddingHorizontal: gap[16] },
});

export default Screen;
