import { FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

/** A picker: a search box over a list, and a `footer` that stays in reach beneath it. */
const SearchSheet = ({ title, searchLabel, query, onQuery, footer, onClose, ...list }) => (
  <Sheet tall title={title} onClose={onClose}>
    <View style={styles.inset}>
      <SearchBox label={searchLabel} value={query} onChange={onQuery} />
    </View>
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      windowSize={5}
      contentContainerStyle={[styles.inset, styles.list]}
      {...list}
    />
    {footer && <View style={[styles.inset, styles.footer]}>{footer}</View>}
  </Sheet>
);

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing[16] },
  list: { paddingVertical: spacing[8] },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline },
});

export default SearchSheet;
