import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectSync } from '../../data/history/historySlice';
import { useRemote } from '../../data/requests/useRemote';
import { loadHandovers } from './handoversSlice';

/** Keeps invitations and links fresh on the screen in view. Any news of a match may change them. */
export const useHandovers = (wanted = true) => {
  const feedPosition = useSelector(selectSync);
  return useRemote(loadHandovers, feedPosition, { enabled: useIsFocused() && wanted });
};
