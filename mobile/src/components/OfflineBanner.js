import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap, palette } from '../theme';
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
    gap: gap[8],
    padding: gap[4],
    backgroundColor: palette.waitingTint,
  },
});

export default OfflineBanner;
