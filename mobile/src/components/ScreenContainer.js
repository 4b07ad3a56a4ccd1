import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import Header from './Header';
import OfflineBanner from './OfflineBanner';

/** What every screen has: its header, the offline banner, and room for a list or a Screen's body. */
const ScreenContainer = ({ children, ...header }) => {
  const focused = useIsFocused();
  return (
    // A browser keeps the screens beneath in the page, where Tab would still reach them.
    <View inert={!focused} style={styles.frame}>
      {focused && <StatusBar barStyle={header.solid ? 'dark-content' : 'light-content'} />}
      {header.title && <Header {...header} />}
      {focused && <OfflineBanner />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing[12], padding: spacing[16], paddingTop: spacing[8] },
});

/** The margins and rhythm of a screen's scrolling content. */
export const contentStyle = styles.content;

export default ScreenContainer;
