import { useDispatch, useSelector } from 'react-redux';

import Pill from '../../../components/Pill';
import PillRow from '../../../components/PillRow';
import { filtersChanged, selectStatusFilter } from '../../../data/filters/filtersSlice';
import { selectHasDeclined } from '../listedMatches';

const StatusFilter = () => {
  const dispatch = useDispatch();
  const status = useSelector(selectStatusFilter);
  const hasDeclined = useSelector(selectHasDeclined);

  const statuses = [
    ['all', 'All'],
    ['validated', 'Validated'],
    ['notValidated', 'Not Validated'],
    status === 'waiting' && ['waiting', 'Waiting for you'],
    (hasDeclined || status === 'declined') && ['declined', 'Declined'],
  ].filter(Boolean);

  return (
    <PillRow label="Status">
      {statuses.map(([value, text]) => (
        <Pill
          key={value}
          text={text}
          selected={status === value}
          onPress={() => dispatch(filtersChanged({ status: value }))}
        />
      ))}
    </PillRow>
  );
};

export default StatusFilter;
