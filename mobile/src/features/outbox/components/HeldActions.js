import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import { useSaving } from '../../../data/requests/useSaving';
import { CHANGED_MEANWHILE } from '../../../data/sending/delivery';
import {
  dropEdit,
  insistOnEdit,
  resendMatches,
  saveMatch,
} from '../../../data/sending/sendingThunks';
import { selectStoredMatch } from '../../../data/timeline/timeline';
import GuestSheet from '../../players/components/GuestSheet';
import { entryOf, opponentFields } from '../../recording/entry';

/** The ways on for a queued match that the server refused or lost. */
const HeldActions = ({ match, me }) => {
  const dispatch = useDispatch();
  const { save, saving } = useSaving();
  const [askingName, setAskingName] = useState(false);
  const stored = useSelector(state => selectStoredMatch(state, match.id));
  const { held, opponent } = match;
  // It was deleted on another phone, and its id cannot bring it back.
  if (held.code === 'id_taken') return null;

  if (held.code === CHANGED_MEANWHILE && stored) {
    return (
      <>
        <Button label="Drop my edit" onPress={() => dispatch(dropEdit(match.id))} />
        <Button
          kind="outline"
          label="Send my edit anyway"
          onPress={() => save(() => dispatch(insistOnEdit(stored)).unwrap())}
        />
      </>
    );
  }

  const unavailable = held.code === 'opponent_unavailable';
  const keepAsGuest = guest => {
    setAskingName(false);
    const entry = { ...entryOf(match, me), ...opponentFields(guest) };
    save(() => dispatch(saveMatch({ entry })).unwrap(), 'keep');
  };

  return (
    <>
      {unavailable && (
        <Button
          label="Keep as not on the app"
          busy={saving === 'keep'}
          onPress={() => setAskingName(true)}
        />
      )}
      <Button
        kind={unavailable ? 'outline' : 'primary'}
        label="Send again"
        busy={saving === 'resend'}
        onPress={() => save(() => dispatch(resendMatches([match.id])).unwrap(), 'resend')}
      />
      {askingName && (
        <GuestSheet
          name={opponent.deleted || opponent.unnamed ? '' : opponent.display_name}
          onPick={keepAsGuest}
          onClose={() => setAskingName(false)}
        />
      )}
    </>
  );
};

export default HeldActions;
