import { useDispatch, useSelector } from 'react-redux';

import EmptyState from '../../../components/EmptyState';
import ListSkeleton from '../../../components/ListSkeleton';
import { selectStuck } from '../../../data/connection/connectionSlice';
import { refresh } from '../../../data/sync/syncThunks';

/** Stands in for whatever needs the whole history, until its first download is over. */
const HistoryLoading = () => {
  const dispatch = useDispatch();
  if (!useSelector(selectStuck)) return <ListSkeleton />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="Couldn't load your matches"
      message="They are safe on the server. You can still record new ones."
      action={{ label: 'Try again', kind: 'outline', onPress: () => dispatch(refresh()) }}
    />
  );
};

export default HistoryLoading;
