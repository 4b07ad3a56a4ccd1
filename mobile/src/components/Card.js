import { StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '../theme';
import Text from './Text';

/** A rounded section, with a small capital title and something `aside` of it if wanted. */
const Card = ({ title, tone = 'ball', aside, style, children, ...props }) => (
  <View style={[cardStyle, styles.card, style]} {...props}>
    {title && (
      <View style={styles.top}>
        <Text role="heading" aria-level={2} kind="overline" tone={tone} style={styles.title}>
          {title}
        </Text>
        {aside}
      </View>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  surface: {
    padding: gap[16],
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  card: { gap: gap[12] },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap[8],
  },
  title: { flexShrink: 1 },
});

/** The same surface, for cards that are tapped. */
export const cardStyle = styles.surface;

export default Card;
