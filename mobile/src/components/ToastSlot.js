import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../theme';
import Text from './Text';

/** The words of the toast that is showing, if one is. */
export const ToastContext = createContext(null);

/** Where a toast appears. It takes part in the layout, so it can never cover a control. */
const ToastSlot = ({ style }) => {
  const message = useContext(ToastContext);
  if (!message) return null;
  return (
    <View style={[styles.toast, style]}>
      <Text kind="label" tone="page" align="center">
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing[8],
    paddingVertical: spacing[4],
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
});

export default ToastSlot;
