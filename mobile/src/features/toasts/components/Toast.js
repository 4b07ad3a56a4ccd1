import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import Text from '../../../components/Text';
import { selectToast, toastDismissed } from '../../../data/toasts/toastsSlice';
import { announce } from '../../../services/announce';
import { colors, radius, spacing } from '../../../theme';

const SHOWN_MS = 4500;

/** A passing message. It sits at the top and lets taps through, so it never blocks an action. */
const Toast = () => {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    announce(toast.message);
    const timer = setTimeout(() => dispatch(toastDismissed()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: insets.top + spacing[8] }]}>
      <Text kind="label" tone="page" align="center">
        {toast.message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing[12],
    right: spacing[12],
    minHeight: 48,
    justifyContent: 'center',
    padding: spacing[12],
    borderRadius: radius.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});

export default Toast;
