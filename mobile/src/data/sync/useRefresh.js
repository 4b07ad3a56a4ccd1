import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { refresh } from './syncThunks';

/** The props that give a list pull-to-refresh. */
export const useRefresh = () => {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await dispatch(refresh());
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
};
