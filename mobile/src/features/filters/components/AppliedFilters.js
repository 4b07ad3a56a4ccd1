import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import { filtersChanged, selectFilters } from '../../../data/filters/filtersSlice';
import { colors, spacing } from '../../../theme';
import { useLargeText } from '../../../theme/useLargeText';

// Each name keeps to one line, or three long ones would leave no room for what they filter.
const LONGEST_NAME = 30;
const LONGEST_LARGE_NAME = 16;

const shortened = (name, longest) => {
  const letters = [...name];
  return letters.length > longest
    ? `${letters
        .slice(0, longest - 1)
        .join('')
        .trim()}…`
    : name;
};

/** The filters in force, each removed by a tap. It goes above what scrolls, to stay in view. */
const AppliedFilters = () => {
  const dispatch = useDispatch();
  const longest = useLargeText() ? LONGEST_LARGE_NAME : LONGEST_NAME;
  const applied = Object.entries(useSelector(selectFilters).names).filter(([, text]) => text);
  if (applied.length === 0) return null;
  return (
    <View style={styles.bar}>
      <PillRow label="Filters in use">
        {applied.map(([name, text]) => (
          <Pill
            key={name}
            selected
            role="button"
            icon="close"
            text={shortened(text, longest)}
            label={`Stop filtering by ${text}`}
            onPress={() => dispatch(filtersChanged({ [name]: null }))}
          />
        ))}
      </PillRow>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing[16],
    paddingBottom: spacing[4],
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});

export default AppliedFilters;
