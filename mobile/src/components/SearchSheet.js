import { FlatList, StyleSheet, View } from 'react-native';

import { gap, palette } from '../theme';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

/** A picker: a search box over a list, and a `lastResort` that stays in reach beneath it. */
const SearchSheet = ({ title, searchLabel, query, onQuery, lastResort, onClose, ...list }) => (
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
    {lastResort && <View style={[styles.inset, styles.lastResort]}>{lastResort}</View>}
  </Sheet>
);

const styles = StyleSheet.create({
  inset: { paddingHorizontal: gap[16] },
  list: { paddingVertical: gap[8] },
  lastResort: { borderTopWidth: 1, borderTopColor: palette.hairline },
});

export default SearchSheet;
