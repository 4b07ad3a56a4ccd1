import { StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '../theme';
import Button from './Button';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Something the player should know before going on, and perhaps one `action` about it. */
const Notice = ({ title, message, tone = 'waiting', action, children }) => {
  useAnnouncement([title, message].filter(Boolean).join('\n'));
  return (
    <View style={[styles.notice, { backgroundColor: palette[`${tone}Tint`] }]}>
      {title && (
        <Text kind="strong" tone={tone === 'muted' ? 'ink' : tone}>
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
  notice: { gap: gap[8], padding: gap[12], borderRadius: corner.card },
});

export default Notice;
