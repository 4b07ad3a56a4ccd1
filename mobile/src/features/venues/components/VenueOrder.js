import { StyleSheet, View } from 'react-native';

import { isExactName } from '../../../../../rules/search';
import Button from '../../../components/Button';
import LiveText from '../../../components/LiveText';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/words';

const orderOf = ({ venues, onPhone, position, locating }) => {
  if (onPhone) return 'Venues on this phone, A–Z';
  if (!position) return locating === 'asked' ? 'A–Z, as your location is not available' : 'A–Z';
  const placed = venues.filter(({ lat }) => lat !== null).length;
  if (placed === 0) return 'A–Z, as none of these has a position';
  return placed < venues.length ? 'Nearest first, then those with no position' : 'Nearest first';
};

const startsWithExactName = ({ venues, query }) =>
  isExactName(venues[0].name, query) && !isExactName(venues.at(-1).name, query);

/** Says how the venues are sorted, and offers distance. Location is asked for only on that tap. */
const VenueOrder = ({ search }) => {
  const { venues, remote, position, locating, askForPosition } = search;
  if (venues.length === 0) return null;
  return (
    <View style={styles.order}>
      <LiveText kind="detail" tone="muted" style={styles.words}>
        {joinDetails(startsWithExactName(search) && 'Exact name on top', orderOf(search))}
      </LiveText>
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
