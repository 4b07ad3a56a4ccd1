import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import Text from './Text';

/** A rounded section, with a small capital title and something `aside` of it if wanted. */
const Card = ({ title, tone = 'accent', aside, style, children, ...props }) => (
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
    padding: spacing[16],
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  card: { gap: spacing[12] },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing[8],
  },
  title: { flexShrink: 1 },
});

/** The same surface, for cards that are tapped. */
export const cardStyle = styles.surface;

export default Card;
