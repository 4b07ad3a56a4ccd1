import { useDispatch, useSelector } from 'react-redux';

import { filtersChanged, selectFilters } from '../../../data/filters/filtersSlice';
import { filterPhrase } from '../filterPhrase';
import OpponentFilterSheet from './OpponentFilterSheet';
import VenueFilterSheet from './VenueFilterSheet';
import YearFilterSheet from './YearFilterSheet';

const SHEETS = { year: YearFilterSheet, rival: OpponentFilterSheet, venue: VenueFilterSheet };

/** Sets one filter. It goes beside a list and not in it, or the list would take its scrolling. */
const FilterPicker = ({ name, onClose }) => {
  const dispatch = useDispatch();
  const { names } = useSelector(selectFilters);
  const FilterSheet = SHEETS[name];
  const pick = value => {
    onClose();
    dispatch(filtersChanged({ [name]: value }));
  };
  return (
    <FilterSheet
      within={filterPhrase({ ...names, [name]: null })}
      onPick={pick}
      onClose={onClose}
    />
  );
};

export default FilterPicker;
