import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import Header from './Header';
import OfflineBanner from './OfflineBanner';
import ToastSlot from './ToastSlot';

/** What every screen has: its header, the offline banner, and room for a list or a Screen's body. */
const ScreenContainer = ({ children, ...header }) => {
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    // A browser keeps the screens beneath in the page, where Tab would still reach them.
    <View inert={!focused} style={styles.frame}>
      {focused && <StatusBar barStyle={header.solid ? 'dark-content' : 'light-content'} />}
      {header.title && <Header {...header} />}
      {!header.title && focused && (
        <ToastSlot style={[styles.toast, { marginTop: insets.top + spacing[8] }]} />
      )}
      {focused && <OfflineBanner />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  toast: { marginHorizontal: spacing[16] },
  content: { flexGrow: 1, gap: spacing[12], padding: spacing[16], paddingTop: spacing[8] },
});

/** The margins and rhythm of a screen's scrolling content. */
export const contentStyle = styles.content;

export default ScreenContainer;
