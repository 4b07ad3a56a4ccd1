import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { spacing } from '../../../theme';

/** Says how the venues are sorted, and offers distance. Location is asked for only on that tap. */
const VenueOrder = ({ search: { venues, remote, position, locating, askForPosition } }) => {
  if (venues.length === 0) return null;
  const order = () => {
    if (remote.offline) return 'Venues on this phone, A–Z';
    if (position) return 'Nearest first';
    return locating === 'asked' ? 'A–Z, as your location is not available' : 'A–Z';
  };
  return (
    <View style={styles.order}>
      <Text aria-live="polite" kind="detail" tone="muted" style={styles.words}>
        {order()}
      </Text>
      {!position && !remote.offline && (
        <Button
          kind="link"
          label="Show nearest first"
          busy={locating === 'asking'}
          onPress={askForPosition}
          style={styles.words}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  order: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: spacing[32],
  },
  words: { flexShrink: 1 },
});

export default VenueOrder;
