import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListStatus from '../../../components/ListStatus';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useRemote } from '../../../data/requests/useRemote';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { dayOfMoment, formatDay } from '../../../utils/days';
import { formatDaySpan } from '../../../utils/daySpan';
import { formatNumber, matchCount } from '../../../utils/words';
import { loadImports, undoImport } from '../importThunks';

const undoSentence = ({ matches, removable }) =>
  removable === matches
    ? `Undoing removes ${matchCount(removable)}, with any changes you have made since.`
    : `Undoing removes ${matchCount(removable)}, and keeps the ${formatNumber(matches - removable)} now linked to a player.`;

/** The imports that can still be undone. */
const PastImports = ({ onUndone }) => {
  const dispatch = useDispatch();
  // Linking a guest, on a screen above this one, changes what an undo would remove.
  const remote = useRemote(loadImports, null, { enabled: useIsFocused() });
  const { save, saving } = useSaving();
  const [askedId, setAskedId] = useState(null);
  const [undoneIds, setUndoneIds] = useState([]);
  const undoable = (remote.data ?? []).filter(
    ({ id, removable }) => removable > 0 && !undoneIds.includes(id),
  );

  const settle = useCallback(
    id => {
      setAskedId(null);
      setUndoneIds(ids => [...ids, id]);
      dispatch(toastShown('Import undone.'));
      onUndone();
    },
    [dispatch, onUndone],
  );

  const undo = id =>
    save(async () => {
      setAskedId(id);
      await dispatch(undoImport(id)).unwrap();
      settle(id);
    }, id);

  // When the reply was lost with the signal, the list tells once the signal is back.
  const hasWorked = remote.data?.some(({ id, removable }) => id === askedId && removable === 0);
  useEffect(() => {
    if (hasWorked && !saving) settle(askedId);
  }, [askedId, hasWorked, saving, settle]);

  return (
    <>
      {undoable.map(past => (
        <Card key={past.id} title={`Imported on ${formatDay(dayOfMoment(past.created_at))}`}>
          <Row
            title={matchCount(past.matches)}
            subtitle={formatDaySpan(past.first_day, past.last_day)}
          />
          <Text kind="detail" tone="muted">
            {undoSentence(past)}
          </Text>
          <Button
            kind="danger"
            label="Undo this import"
            busy={saving === past.id}
            disabled={remote.offline}
            onPress={() => undo(past.id)}
          />
        </Card>
      ))}
      <ListStatus
        remote={remote}
        note={remote.offline && 'Importing and undoing need a connection.'}
      />
    </>
  );
};

export default PastImports;
