import { useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { matchSchema } from '../../../../../rules/schemas/matches';
import Button from '../../../components/Button';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { offerNotifications } from '../../../data/alerts/alertThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { saveMatch } from '../../../data/sending/sendingThunks';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { selectUsualVenue } from '../../../data/venues/venuesSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { useSameDayWarning } from '../../matches/useSameDayWarning';
import EntryScreen from '../components/EntryScreen';
import { entryPhrase, newEntry } from '../entry';

const RecordMatchScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const state = useStore().getState();
  const me = selectPlayerId(state);
  const [first] = useState(() => newEntry(me, { venue: selectUsualVenue(state) }));
  const form = useSchemaForm(matchSchema, first);
  const { save, saving } = useSaving({ form });
  const lastTried = useRef(null);

  const scored = form.watch(['recorder_games', 'opponent_games']).some(Boolean);
  const { guest_name: named, played_on: dated } = form.formState.dirtyFields;
  // Once Save is tapped the match is in the outbox, and leaving loses nothing.
  const { leave, leaving, confirmSheet } = useLeaveGuard(
    Boolean(scored || named || dated) && !saving,
  );
  const open = id => leave(() => navigation.replace('MatchDetail', { id }));
  const sameDay = useSameDayWarning({ onOpen: open });

  const startAnother = entry => {
    dispatch(toastShown(`Saved. ${entryPhrase(entry, me)}.`));
    form.reset(newEntry(me, entry));
  };

  const record = (name, entry, then) =>
    save(async () => {
      const revised = lastTried.current === entry.id;
      lastTried.current = entry.id;
      await dispatch(saveMatch({ entry, revised, isFormOpen: navigation.isFocused })).unwrap();
      if (entry.opponent_id) dispatch(offerNotifications());
      then(entry);
    }, name);

  const submit = (name, then) =>
    form.handleSubmit(entry => {
      if (!leaving && !saving) sameDay.beforeSaving(entry, () => record(name, entry, then));
    });

  return (
    <EntryScreen
      title="Record match"
      form={form}
      actions={
        <>
          <Button
            label="Save"
            busy={saving === 'save'}
            onPress={submit('save', ({ id }) => open(id))}
          />
          <Button
            kind="link"
            label="Save and add another"
            busy={saving === 'another'}
            onPress={submit('another', startAnother)}
          />
        </>
      }
    >
      {confirmSheet}
      {sameDay.confirmSheet}
    </EntryScreen>
  );
};

export default RecordMatchScreen;
