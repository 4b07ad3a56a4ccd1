import { StyleSheet, View } from 'react-native';

// Only the phones' navigation uses gestures, so the browser needs no more than the root's layout.
export const GestureHandlerRootView = ({ style = styles.root, ...props }) => (
  <View style={style} {...props} />
);

const styles = StyleSheet.create({ root: { flex: 1 } });
