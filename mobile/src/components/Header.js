import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

/** The top of a screen. A `root` screen has no way back, and a `solid` one is yellow. */
const Header = ({ title, subtitle, root, solid, action }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tone = solid ? 'onAccent' : 'text';
  return (
    <View style={[styles.header, solid && styles.solid, { paddingTop: insets.top + spacing[8] }]}>
      {!root && (
        <IconButton
          icon="arrow-left"
          label="Back"
          tone={tone}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={[styles.words, root && styles.indented]}>
        <Text role="heading" kind={root ? 'headline' : 'title'} tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text kind="detail" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing[4],
    paddingBottom: spacing[8],
  },
  solid: { backgroundColor: colors.accent },
  words: { flex: 1, minHeight: 48, justifyContent: 'center' },
  indented: { paddingLeft: spacing[12] },
});

export default Header;
