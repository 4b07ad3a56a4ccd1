import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { deleteAccount } from '../../../data/account/accountThunks';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { SAVE_FAILED } from '../../../data/requests/failureText';
import { useSaving } from '../../../data/requests/useSaving';

const WORD = 'DELETE';

const NOT_DELETED = 'Your account was not deleted, and nothing has changed.';
// The server may have done it without the reply getting back. The next poll finds out.
const UNKNOWN =
  'No answer came. If the deletion went through, this phone will say so once it is back online. If not, nothing has changed.';

const ConfirmDeletion = ({ onClose }) => {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const { save, saving } = useSaving();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);

  const remove = () =>
    save(async () => {
      setProblem(null);
      const { error, payload } = await dispatch(deleteAccount());
      if (!error) return;
      const isKept = payload.refused || payload.seenWithout;
      setProblem(isKept ? `${SAVE_FAILED}. ${NOT_DELETED}` : UNKNOWN);
    });

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text tone="muted">This cannot be undone.</Text>
      <TextField
        label={`Type ${WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FieldError message={problem} />
      <Button
        kind="danger"
        label="Delete for good"
        busy={Boolean(saving)}
        disabled={offline || typed.trim().toUpperCase() !== WORD}
        onPress={remove}
      />
      <Button kind="quiet" label="Keep my account" onPress={onClose} />
    </Sheet>
  );
};

export default ConfirmDeletion;
