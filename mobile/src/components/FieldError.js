import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { useFormStatus } from '../utils/formStatus';
import { useRevealedError } from './FormScrollView';
import Icon from './Icon';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

/** What is wrong with a field, beside it. It is shown and spoken afresh at each try. */
const FieldError = ({ message }) => {
  const { submits } = useFormStatus();
  const view = useRevealedError(message, submits);
  useAnnouncement(message, submits);
  if (!message) return null;
  return (
    <View ref={view} collapsable={false} style={styles.error}>
      <Icon name="alert-circle-outline" tone="danger" size={18} />
      <Text kind="detail" tone="danger" style={styles.text}>
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing[4] },
  text: { flex: 1 },
});

export default FieldError;
