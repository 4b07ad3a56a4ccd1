import { useDispatch, useSelector } from 'react-redux';

import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import {
  filtersChanged,
  selectFilters,
  selectHasDeclined,
} from '../../../data/filters/filtersSlice';
import { selectRivals, taggedName } from '../../../data/timeline/rivals';

const Filters = ({ onChooseRival }) => {
  const dispatch = useDispatch();
  const { status, rival } = useSelector(selectFilters);
  const hasDeclined = useSelector(selectHasDeclined);
  const chosen = useSelector(
    state => rival && selectRivals(state).find(({ key }) => key === rival),
  );

  const statuses = [
    ['all', 'All'],
    ['validated', 'Validated'],
    ['notValidated', 'Not Validated'],
    status === 'waiting' && ['waiting', 'Waiting for you'],
    (hasDeclined || status === 'declined') && ['declined', 'Declined'],
  ].filter(Boolean);

  return (
    <PillRow label="Filters">
      {statuses.map(([value, text]) => (
        <Pill
          key={value}
          text={text}
          selected={status === value}
          onPress={() => dispatch(filtersChanged({ status: value }))}
        />
      ))}
      {rival ? (
        <Pill
          selected
          role="button"
          icon="close"
          text={chosen ? taggedName(chosen) : 'Opponent'}
          label={`Stop filtering by ${chosen?.display_name ?? 'opponent'}`}
          onPress={() => dispatch(filtersChanged({ rival: null }))}
        />
      ) : (
        <Pill role="button" text="Opponent" label="Filter by opponent" onPress={onChooseRival} />
      )}
    </PillRow>
  );
};

export default Filters;
