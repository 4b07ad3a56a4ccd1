import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import ListStatus from '../../../components/ListStatus';
import ScreenContainer from '../../../components/ScreenContainer';
import SearchBox from '../../../components/SearchBox';
import { spacing } from '../../../theme';
import VenueActionsSheet from '../components/VenueActionsSheet';
import VenueOrder from '../components/VenueOrder';
import VenueRow from '../components/VenueRow';
import { useVenueSearch } from '../useVenueSearch';
import { ONLY_ON_PHONE } from '../venueText';

const VenuesScreen = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const search = useVenueSearch(query);
  const { venues, remote } = search;
  const [opened, setOpened] = useState(null);
  useFocusEffect(search.reload);
  const add = () => navigation.navigate('AddVenue', { name: query });

  return (
    <ScreenContainer
      root
      title="Venues"
      action={<IconButton icon="plus" size={28} tone="accent" label="Add venue" onPress={add} />}
    >
      <View style={styles.inset}>
        <SearchBox label="Search by name or city" value={query} onChange={setQuery} />
      </View>
      <FlatList
        tabIndex={0}
        data={venues}
        renderItem={({ item }) => <VenueRow venue={item} onPress={() => setOpened(item)} />}
        onEndReached={search.loadMore}
        onRefresh={search.reload}
        refreshing={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={styles.inset}
        ListHeaderComponent={<VenueOrder search={search} />}
        ListEmptyComponent={
          !remote.loading &&
          !remote.failed && (
            <EmptyState
              icon="map-marker-plus"
              title={query || remote.offline ? 'No venue found' : 'No venues yet'}
              message={
                remote.offline ? ONLY_ON_PHONE : 'Add it once, and every player can find it.'
              }
              action={{ label: 'Add a venue', onPress: add }}
            />
          )
        }
        ListFooterComponent={<ListStatus remote={remote} />}
      />
      {opened && <VenueActionsSheet venue={opened} onClose={() => setOpened(null)} />}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing[16], paddingTop: spacing[4] },
});

export default VenuesScreen;
