import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { colors, spacing } from '../../../theme';

const markOf = ({ done, leftOut, ticked }) => {
  if (done) return { icon: 'check', tone: 'good', remark: 'Validated' };
  if (leftOut)
    return { icon: 'alert-circle-outline', tone: 'waiting', remark: `Left out: ${leftOut}` };
  return ticked
    ? { icon: 'checkbox-marked', tone: 'accent' }
    : { icon: 'checkbox-blank-outline', tone: 'muted' };
};

/** A row to tick, or one that says why it cannot be. Its match can be opened either way. */
const ChecklistRow = ({ title, subtitle, route, onToggle, ...standing }) => {
  const navigation = useNavigation();
  const { icon, tone, remark } = markOf(standing);
  const open = () => navigation.navigate(...route);
  const label = [title, subtitle, remark].filter(Boolean).join(', ');
  const tapping = remark
    ? { onPress: open }
    : { role: 'checkbox', 'aria-checked': standing.ticked, onPress: onToggle };
  return (
    <View style={styles.row}>
      <Touchable {...tapping} label={label} style={styles.main}>
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <Text kind="strong">{title}</Text>
          <Text kind="detail" tone="muted">
            {subtitle}
          </Text>
          {remark && (
            <Text kind="label" tone={tone}>
              {remark}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton icon="chevron-right" tone="muted" label={`Open: ${label}`} onPress={open} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingVertical: spacing[12],
  },
  words: { flex: 1 },
});

export default ChecklistRow;
