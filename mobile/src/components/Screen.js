import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '../services/textScale';
import { spacing } from '../theme';
import { useFormStatus } from '../utils/formStatus';
import FormScrollView from './FormScrollView';
import ScreenContainer, { contentStyle } from './ScreenContainer';
import { LockedContext } from './Touchable';

const SHORTEST_FOR_A_FIXED_BAR = 600;

/**
 * A scrolling screen with an `actionBar`. The bar stays in view, unless it would crowd out
 * the content or sit under the keyboard (`typed`); then it scrolls at the end. A `notice` goes
 * first, and is brought into view when it appears.
 */
const Screen = ({ actionBar, notice, typed, inTabs, scrollRef, children, ...header }) => {
  const insets = useSafeAreaInsets();
  const { saving } = useFormStatus();
  const roomy = useWindowDimensions().height / useTextScale() >= SHORTEST_FOR_A_FIXED_BAR;
  const fixed = Boolean(actionBar) && roomy && !typed;
  const clearOfHomeBar = !inTabs && { paddingBottom: insets.bottom + spacing[12] };

  const ownRef = useRef(null);
  const scroll = scrollRef ?? ownRef;
  const noticed = Boolean(notice);
  useEffect(() => {
    if (noticed) scroll.current?.scrollTo({ y: 0 });
  }, [noticed, scroll]);

  return (
    <ScreenContainer {...header}>
      <FormScrollView
        as={KeyboardAwareScrollView}
        scrollRef={scroll}
        // A keyboard can then scroll a screen that has no controls.
        tabIndex={0}
        bottomOffset={spacing[32]}
        contentContainerStyle={[
          contentStyle,
          header.solid && styles.belowSolid,
          !fixed && clearOfHomeBar,
        ]}
      >
        {notice}
        <LockedContext value={saving}>{children}</LockedContext>
        {actionBar && !fixed ? <View style={styles.atEnd}>{actionBar}</View> : null}
      </FormScrollView>
      {fixed && <View style={[styles.fixed, clearOfHomeBar]}>{actionBar}</View>}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  belowSolid: { paddingTop: spacing[16] },
  atEnd: { marginTop: 'auto' },
  fixed: { paddingHorizontal: spacing[16] },
});

export default Screen;
