import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import EmptyState from '../../../components/EmptyState';
import ListSkeleton from '../../../components/ListSkeleton';
import { selectStuck } from '../../../data/connection/connectionSlice';
import { syncHistory } from '../../../data/sync/historySync';
import { goHome } from '../../../utils/goHome';

/** A link can be newer than the phone's history, so a match is gone only once the server says so. */
const MissingMatch = ({ wasShown }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const stuck = useSelector(selectStuck);
  const [outcome, setOutcome] = useState(wasShown ? 'gone' : 'asking');

  useEffect(() => {
    if (outcome !== 'asking') return;
    dispatch(syncHistory()).then(({ error }) => setOutcome(error ? 'failed' : 'gone'));
  }, [dispatch, outcome]);

  useEffect(() => {
    if (!stuck) setOutcome(last => (last === 'failed' ? 'asking' : last));
  }, [stuck]);

  if (outcome === 'asking') return <ListSkeleton />;
  return outcome === 'gone' ? (
    <EmptyState
      icon="file-remove-outline"
      title="This match is no longer available"
      message="It was deleted, or now names another opponent."
      action={{ label: 'Back to Home', onPress: () => goHome(navigation) }}
    />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      title="Couldn't load this match"
      message="It is not on this phone, and the server did not answer."
      action={{ label: 'Try again', kind: 'outline', onPress: () => setOutcome('asking') }}
    />
  );
};

export default MissingMatch;
