import { useSelector } from 'react-redux';

import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import { selectFilters } from '../../../data/filters/filtersSlice';

const TITLES = { year: 'Year', rival: 'Opponent', venue: 'Venue' };

/** The filters that can still be set. `onChoose(name)` is to show that one's `FilterPicker`. */
const FilterButtons = ({ onChoose }) => {
  const filters = useSelector(selectFilters);
  const unset = Object.entries(TITLES).filter(([name]) => !filters[name]);
  if (unset.length === 0) return null;
  return (
    <PillRow label="Filters">
      {unset.map(([name, title]) => (
        <Pill
          key={name}
          role="button"
          icon="chevron-down"
          text={title}
          label={`Filter by ${title.toLowerCase()}`}
          onPress={() => onChoose(name)}
        />
      ))}
    </PillRow>
  );
};

export default FilterButtons;
