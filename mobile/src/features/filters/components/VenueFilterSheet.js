import { useState } from 'react';
import { useSelector } from 'react-redux';

import { filterByQuery } from '../../../../../rules/search';
import ListStatus from '../../../components/ListStatus';
import Row from '../../../components/Row';
import SearchSheet from '../../../components/SearchSheet';
import { joinDetails, matchCount } from '../../../utils/words';
import { selectVenueChoices } from '../choices';

/** Chooses among the venues in the player's own record. */
const VenueFilterSheet = ({ within, onPick, onClose }) => {
  const venues = useSelector(selectVenueChoices);
  const [query, setQuery] = useState('');
  return (
    <SearchSheet
      title="Filter by venue"
      searchLabel="Search your venues"
      query={query}
      onQuery={setQuery}
      onClose={onClose}
      data={filterByQuery(venues, query, ({ name, city }) => [name, city])}
      renderItem={({ item }) => (
        <Row
          icon="map-marker"
          title={item.name}
          subtitle={joinDetails(item.city, matchCount(item.played))}
          onPress={() => onPick(item.id)}
        />
      )}
      ListEmptyComponent={
        <ListStatus note={`Your matches${within} have no venue${query ? ' of that name' : ''}.`} />
      }
    />
  );
};

export default VenueFilterSheet;
