import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import IconButton from './IconButton';
import Text from './Text';
import ToastSlot from './ToastSlot';

/** The top of a screen. A `root` screen has no way back, and a `solid` one is yellow. */
const Header = ({ title, subtitle, root, solid, action }) => {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  const tone = solid ? 'onAccent' : 'text';
  return (
    <View style={[styles.header, solid && styles.solid, { paddingTop: insets.top + spacing[8] }]}>
      {!root && (
        <IconButton
          icon="arrow-left"
          label="Back"
          tone={tone}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={[styles.middle, root && styles.indented, !action && styles.alone]}>
        <View style={styles.words}>
          <Text role="heading" kind={root ? 'headline' : 'title'} tone={tone}>
            {title}
          </Text>
          {subtitle ? (
            <Text kind="detail" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {focused && <ToastSlot style={styles.overWords} />}
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing[4],
    paddingBottom: spacing[8],
  },
  solid: { backgroundColor: colors.accent },
  middle: { flex: 1, flexDirection: 'row' },
  words: { width: '100%', minHeight: 48, justifyContent: 'center' },
  // Drawn over the title, yet still in the row, which grows if the toast needs more room.
  overWords: { width: '100%', marginLeft: '-100%' },
  alone: { marginRight: spacing[12] },
  indented: { marginLeft: spacing[12] },
});

export default memo(Header);
