import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import Avatar from './Avatar';
import Button from './Button';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

const EmptyState = ({ icon, title, message, action }) => {
  useAnnouncement(title);
  return (
    <View style={styles.empty}>
      <Avatar icon={icon} size={80} />
      <Text kind="heading" align="center" style={styles.words}>
        {title}
      </Text>
      {message && (
        <Text kind="detail" tone="muted" align="center" style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: spacing[12],
    paddingHorizontal: spacing[8],
    paddingVertical: spacing[32],
  },
  words: { alignSelf: 'stretch' },
  action: { maxWidth: '100%', marginTop: spacing[8], paddingHorizontal: spacing[24] },
});

export default EmptyState;
