import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import EmptyState from '../../../components/EmptyState';
import { filtersCleared } from '../../../data/filters/filtersSlice';
import { selectHistoryComplete } from '../../../data/history/historySlice';
import HistoryLoading from '../../matches/components/HistoryLoading';

/** Why Home's list is empty, and what to do next. */
const NoMatches = ({ filtered }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const complete = useSelector(selectHistoryComplete);

  if (!complete) return <HistoryLoading />;
  return filtered ? (
    <EmptyState
      icon="filter-outline"
      title="No matches fit these filters"
      action={{
        label: 'Show all matches',
        kind: 'outline',
        onPress: () => dispatch(filtersCleared()),
      }}
    />
  ) : (
    <EmptyState
      icon="racquetball"
      title="No matches yet — record your first"
      action={{
        label: 'Record your first match',
        onPress: () => navigation.navigate('RecordMatch'),
      }}
    />
  );
};

export default NoMatches;
