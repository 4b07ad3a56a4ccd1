import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { useLargeText } from '../theme/useLargeText';
import Avatar from './Avatar';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

/** A line of a list: an icon or initial, a title over a subtitle, and an icon at the `end`. */
const Row = ({
  icon,
  initial,
  title,
  subtitle,
  end,
  endTone,
  endSize,
  tone,
  busy,
  onPress,
  style,
  ...props
}) => {
  const largeText = useLargeText();
  const Container = onPress ? Touchable : View;
  const tapping = onPress && { label: [title, subtitle].filter(Boolean).join(', '), onPress };
  return (
    <Container style={[styles.row, style]} {...tapping} {...props}>
      {(icon || initial) && !largeText && <Avatar icon={icon} name={initial} tone={tone} />}
      <View style={styles.words}>
        <Text kind="strong" tone={tone === 'danger' ? tone : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text kind="detail" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {busy ? (
        <Spinner label="Working" />
      ) : (
        end && <Icon name={end} tone={endTone} size={endSize} />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingVertical: spacing[8],
  },
  words: { flex: 1 },
});

export default Row;
