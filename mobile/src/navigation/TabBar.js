import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { colors, radius, spacing } from '../theme';

const TabBar = ({ state, descriptors, navigation }) => {
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const active = index === state.index;
        const tone = active ? 'accent' : 'muted';
        const open = () => {
          // Lists hear this and scroll to their top.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={active}
            onPress={open}
            style={styles.tab}
          >
            <Icon name={descriptors[key].options.icon} tone={tone} />
            <Text kind="caption" tone={tone} growthLimit={1.3}>
              {name}
            </Text>
            <View style={[styles.marker, active && styles.active]} />
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing[8],
    paddingBottom: spacing[4],
  },
  marker: { width: 20, height: 3, borderRadius: radius.round },
  active: { backgroundColor: colors.accent },
});

export default TabBar;
