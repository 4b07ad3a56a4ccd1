import { StyleSheet, View } from 'react-native';

import { corner, palette } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** A circle with a name's initial or an icon. `empty` is the dashed ring that asks to be filled. */
const Avatar = ({ name, icon, tone = 'ball', size = 40, ringed, empty }) => (
  <View
    aria-hidden
    style={[
      styles.circle,
      { width: size, height: size, backgroundColor: palette[`${tone}Tint`] ?? palette.ballSoft },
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
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  ringed: { borderWidth: 2, borderColor: palette.ball },
  empty: { borderStyle: 'dashed', borderColor: palette.muted, backgroundColor: palette.clear },
});

export default Avatar;
