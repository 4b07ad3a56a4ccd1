import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import Button from './Button';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Something the player should know before going on, and perhaps one `action` about it. */
const Notice = ({ title, message, tone = 'waiting', action, children }) => {
  useAnnouncement([title, message].filter(Boolean).join('\n'));
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      {title && (
        <Text kind="strong" tone={tone === 'muted' ? 'text' : tone}>
          {title}
        </Text>
      )}
      {message && <Text kind="detail">{message}</Text>}
      {children}
      {action && <Button kind="outline" {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { gap: spacing[8], padding: spacing[12], borderRadius: radius.card },
});

export default Notice;
