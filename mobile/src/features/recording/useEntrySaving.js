import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { changedFields, ENTRY_FIELDS } from '../../../../rules/matches';
import { itemClaimed, itemReleased } from '../../data/connection/connectionSlice';
import { useSaving } from '../../data/requests/useSaving';

/**
 * Saves a match form. `send({ entry, change, onDone, name })` runs the thunk `change`, and `onDone` once
 * it is known to be done, which may be much later. Until then the entry is `unconfirmed`, and the
 * form is `asSent` for as long as the player changes nothing more.
 */
export const useEntrySaving = form => {
  const dispatch = useDispatch();
  const values = useWatch({ control: form.control });
  const [attempt, setAttempt] = useState(null);
  const pending = attempt?.entry.id === values.id ? attempt : null;
  const asSent =
    Boolean(pending) &&
    changedFields(pending.typed, values, [...ENTRY_FIELDS, 'note']).length === 0;
  const { save, saving } = useSaving({
    form,
    onWentThrough: () => asSent && pending.onDone(pending.entry),
  });

  // Whatever this form leaves in the queue is sent in the background from here on.
  useEffect(() => () => void dispatch(itemReleased(values.id)), [dispatch, values.id]);

  const send = ({ entry, change, onDone, name }) =>
    save(async () => {
      const typed = { ...form.getValues() };
      dispatch(itemClaimed(entry.id));
      try {
        onDone(entry, await dispatch(change).unwrap());
      } catch (error) {
        if (error.unknown) setAttempt({ entry, typed, onDone });
        throw error;
      }
    }, name);

  return { send, saving, unconfirmed: pending?.entry, asSent };
};
