import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import EmptyState from '../../../components/EmptyState';
import ListStatus from '../../../components/ListStatus';
import ScreenContainer, { contentStyle } from '../../../components/ScreenContainer';
import SearchBox from '../../../components/SearchBox';
import SegmentedControl from '../../../components/SegmentedControl';
import { selectHistoryComplete } from '../../../data/history/historySlice';
import { spacing } from '../../../theme';
import HistoryLoading from '../../matches/components/HistoryLoading';
import { namedLike } from '../../players/namedLike';
import GuestCard from '../components/GuestCard';
import LinkCard from '../components/LinkCard';
import { selectGuests, selectLinks } from '../guestList';
import { useGuestRenaming } from '../useGuestRenaming';
import { useHandovers } from '../useHandovers';

const LISTS = [
  [false, 'Not linked'],
  [true, 'Linked'],
];
const MOST_WITHOUT_SEARCH = 7;

const NO_GUESTS = {
  icon: 'account-multiple-outline',
  title: 'No guests',
  message: 'Record a match against someone who is not on the app, and they are listed here.',
};

const GuestsScreen = () => {
  const insets = useSafeAreaInsets();
  // Counts, and "Link all", would fall short while matches are still arriving.
  const complete = useSelector(selectHistoryComplete);
  const guests = useSelector(selectGuests);
  const links = useSelector(selectLinks);
  const { failed, reload } = useHandovers();
  const { rename, merge, merging, sheet } = useGuestRenaming();
  const [wantsLinks, setWantsLinks] = useState(null);
  const [query, setQuery] = useState('');
  const [openKey, setOpenKey] = useState(null);
  const showsLinks = links.length > 0 && (wantsLinks ?? guests.length === 0);
  const searchable = !showsLinks && (guests.length > MOST_WITHOUT_SEARCH || query !== '');

  const renderGuest = ({ item: guest }) => (
    <GuestCard
      guest={guest}
      open={guest.key === openKey}
      merging={guest.key === merging}
      onToggle={() => setOpenKey(guest.key === openKey ? null : guest.key)}
      onRename={() => rename(guest)}
      onMerge={guests.length > 1 && (() => merge(guest))}
    />
  );

  if (!complete) {
    return (
      <ScreenContainer title="Guests">
        <HistoryLoading />
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer title="Guests">
      <FlatList
        data={showsLinks ? links : namedLike(guests, query)}
        renderItem={showsLinks ? ({ item }) => <LinkCard link={item} /> : renderGuest}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={5}
        contentContainerStyle={[contentStyle, { paddingBottom: insets.bottom + spacing[12] }]}
        ListHeaderComponent={
          <View style={styles.controls}>
            {links.length > 0 && (
              <SegmentedControl
                label="Which guests"
                options={LISTS}
                value={showsLinks}
                onChange={setWantsLinks}
              />
            )}
            {searchable && <SearchBox label="Search guests" value={query} onChange={setQuery} />}
          </View>
        }
        ListEmptyComponent={
          guests.length > 0 ? (
            <ListStatus note="No guest has that name." />
          ) : (
            <EmptyState {...NO_GUESTS} />
          )
        }
        ListFooterComponent={<ListStatus remote={{ failed, reload }} />}
      />
      {sheet}
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({ controls: { gap: spacing[12] } });

export default GuestsScreen;
