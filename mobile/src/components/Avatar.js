import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** A circle with a name's initial or an icon. `empty` is the dashed ring that asks to be filled. */
const Avatar = ({ name, icon, tone = 'accent', size = 40, ringed, empty }) => (
  <View
    aria-hidden
    style={[
      styles.circle,
      { width: size, height: size, backgroundColor: colors[`${tone}Tint`] ?? colors.accentSoft },
      ringed && styles.ringed,
      empty && styles.empty,
    ]}
  >
    {icon ? (
      <Icon name={icon} tone={empty ? 'muted' : tone} size={Math.round(size * 0.52)} />
    ) : (
      <Text kind={size > 48 ? 'headline' : 'strong'} tone={tone} growthLimit={1}>
        {Array.from(name)[0].toUpperCase()}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  ringed: { borderWidth: 2, borderColor: colors.accent },
  empty: { borderStyle: 'dashed', borderColor: colors.muted, backgroundColor: colors.clear },
});

export default Avatar;
