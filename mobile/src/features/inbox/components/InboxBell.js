import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { selectUnread } from '../../../data/alerts/alertsSlice';
import { colors, radius, spacing } from '../../../theme';

const LARGEST_SHOWN = 99;

const InboxBell = () => {
  const navigation = useNavigation();
  const unread = useSelector(selectUnread);
  return (
    <IconButton
      icon="bell-outline"
      size={28}
      label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.bell}
    >
      {unread > 0 && (
        <View style={styles.badge}>
          <Text kind="caption" align="center" growthLimit={1.5}>
            {unread > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : unread}
          </Text>
        </View>
      )}
    </IconButton>
  );
};

const styles = StyleSheet.create({
  bell: { marginRight: spacing[4] },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    paddingHorizontal: spacing[4],
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.badge,
  },
});

export default InboxBell;
