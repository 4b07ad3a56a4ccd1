import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import Icon from './Icon';
import Text from './Text';

export const OfflineContext = createContext(false);

const OfflineBanner = () =>
  useContext(OfflineContext) && (
    <View style={styles.banner}>
      <Icon name="cloud-off-outline" tone="waiting" size={18} />
      <Text kind="label" tone="waiting">
        Offline
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[8],
    padding: spacing[4],
    backgroundColor: colors.waitingTint,
  },
});

export default OfflineBanner;
