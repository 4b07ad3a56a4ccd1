import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import EmptyState from '../../../components/EmptyState';
import Placeholders from '../../../components/Placeholders';
import { selectOffline, selectSyncFailed } from '../../sync/connectionSlice';
import { refresh } from '../../sync/syncThunks';
import { filtersChanged, NO_FILTERS } from '../filtersSlice';
import { selectHistoryComplete } from '../historySlice';

/** Why Home's list is empty, and what to do next. */
const NoMatches = ({ filtered }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const complete = useSelector(selectHistoryComplete);
  const stuck = useSelector(state => selectOffline(state) || selectSyncFailed(state));

  if (!complete && !stuck) return <Placeholders />;
  if (!complete) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Couldn't load your matches"
        message="They are safe on the server. You can still record new ones."
        action={{ label: 'Try again', kind: 'outline', onPress: () => dispatch(refresh()) }}
      />
    );
  }
  return filtered ? (
    <EmptyState
      icon="filter-outline"
      title="No matches fit these filters"
      action={{
        label: 'Show all matches',
        kind: 'outline',
        onPress: () => dispatch(filtersChanged(NO_FILTERS)),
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
