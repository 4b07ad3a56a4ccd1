import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import ListStatus from '../../../components/ListStatus';
import Row from '../../../components/Row';
import SearchSheet from '../../../components/SearchSheet';
import { matchCount } from '../../../utils/words';
import { namedLike } from '../../players/namedLike';
import { areAlike } from '../alikeNames';
import { selectGuests } from '../guestList';

/** The other guests, with those of a like name first. */
const likeliestFirst = (guests, guest) => {
  const others = guests.filter(({ key }) => key !== guest.key);
  const alike = others.filter(other => areAlike(guest.display_name, other.display_name));
  return [...new Set([...alike, ...others])];
};

const MergePickerSheet = ({ guest, onPick, onClose }) => {
  const guests = useSelector(selectGuests);
  const [query, setQuery] = useState('');
  const others = useMemo(() => likeliestFirst(guests, guest), [guests, guest]);
  return (
    <SearchSheet
      title={`Merge ${guest.display_name} with`}
      searchLabel="Search your other guests"
      query={query}
      onQuery={setQuery}
      onClose={onClose}
      data={namedLike(others, query)}
      renderItem={({ item }) => (
        <Row
          initial={item.display_name}
          title={item.display_name}
          subtitle={matchCount(item.played)}
          onPress={() => onPick(item)}
        />
      )}
      ListEmptyComponent={<ListStatus note="No other guest has that name." />}
    />
  );
};

export default MergePickerSheet;
