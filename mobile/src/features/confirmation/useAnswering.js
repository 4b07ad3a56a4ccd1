import { useDispatch, useSelector } from 'react-redux';

import { selectOffline } from '../../data/connection/connectionSlice';
import { useSaving } from '../../data/requests/useSaving';

/**
 * What every bar of answers shares. `answer(name, action, then)` dispatches one at a time,
 * `stateOf(name)` gives its Button's state, and `sentence(words)` yields to being offline.
 */
export const useAnswering = () => {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const { save, saving } = useSaving();
  return {
    saving,
    answer: (name, action, then) =>
      save(async () => {
        await dispatch(action).unwrap();
        then?.();
      }, name),
    stateOf: name => ({ busy: saving === name, disabled: offline }),
    sentence: words => (offline ? 'Answering needs a connection.' : words),
  };
};
