import { useState } from 'react';
import { useSelector } from 'react-redux';

import ListStatus from '../../../components/ListStatus';
import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import Row from '../../../components/Row';
import SearchSheet from '../../../components/SearchSheet';
import { selectPlayedVenues } from '../../../data/venues/venuesSlice';
import { useVenueSearch } from '../useVenueSearch';
import { ONLY_ON_PHONE } from '../venueText';
import VenueOrder from './VenueOrder';
import VenueRow from './VenueRow';

const RECENT_VENUES = 3;

const VenueSheet = ({ title, chosenId, onPick, onAdd, onClose }) => {
  const [query, setQuery] = useState('');
  const search = useVenueSearch(query);
  const recent = useSelector(selectPlayedVenues).slice(0, RECENT_VENUES);
  const nothing = query
    ? 'No venue found. If it is missing, add it below.'
    : 'No venues yet. Add yours below.';

  return (
    <SearchSheet
      title={title}
      searchLabel="Search by name or city"
      query={query}
      onQuery={setQuery}
      onClose={onClose}
      data={search.venues}
      renderItem={({ item }) => <VenueRow venue={item} onPress={() => onPick(item)} />}
      onEndReached={search.loadMore}
      ListHeaderComponent={
        <>
          {!query && recent.length > 1 && (
            <PillRow title="Recent venues">
              {recent.map(venue => (
                <Pill
                  key={venue.id}
                  text={venue.name}
                  selected={venue.id === chosenId}
                  onPress={() => onPick(venue)}
                />
              ))}
            </PillRow>
          )}
          <VenueOrder search={search} />
        </>
      }
      ListFooterComponent={
        <ListStatus
          remote={search.remote}
          note={search.venues.length === 0 && (search.remote.offline ? ONLY_ON_PHONE : nothing)}
        />
      }
      footer={
        <Row
          icon="map-marker-plus"
          title="Venue not listed"
          end="chevron-right"
          onPress={() => onAdd(query)}
        />
      }
    />
  );
};

export default VenueSheet;
