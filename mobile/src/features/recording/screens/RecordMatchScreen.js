import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { matchSchema } from '../../../../../rules/schemas/matches';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { offerNotifications } from '../../../data/alerts/alertThunks';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { selectUsualVenue } from '../../../data/venues/venuesSlice';
import { formatDay } from '../../../utils/days';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { useSameDayWarning } from '../../matches/useSameDayWarning';
import EntryScreen from '../components/EntryScreen';
import { entryPhrase, isAnotherMeeting, newEntry, newMatchId } from '../entry';
import { queueEntry } from '../recordingThunks';
import { useEntrySaving } from '../useEntrySaving';

const RecordMatchScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const state = useStore().getState();
  const me = selectPlayerId(state);
  const [first] = useState(() => newEntry(me, { venue: selectUsualVenue(state) }));
  const form = useSchemaForm(matchSchema, first);
  const { send, saving, unconfirmed, asSent } = useEntrySaving(form);
  const [question, setQuestion] = useState(null);

  const scored = form.watch(['recorder_games', 'opponent_games']).some(Boolean);
  const { guest_name: named, played_on: dated } = form.formState.dirtyFields;
  // Once Save is tapped the match is in the outbox, and leaving loses nothing.
  const { leave, leaving, confirmSheet } = useLeaveGuard(
    Boolean(scored || named || dated) && !saving && !asSent,
  );
  const open = ({ id }) => leave(() => navigation.replace('MatchDetail', { id }));
  const sameDay = useSameDayWarning({ onOpen: id => open({ id }) });

  const startAnother = entry => {
    dispatch(toastShown(`Saved. ${entryPhrase(entry, me)}.`));
    form.reset(newEntry(me, entry));
  };

  const record = (name, entry) =>
    send({
      name,
      entry,
      change: queueEntry({ entry, later: name === 'later', isFormOpen: navigation.isFocused }),
      onDone: () => {
        if (entry.opponent_id) dispatch(offerNotifications());
        (name === 'another' ? startAnother : open)(entry);
      },
    });

  const recordNewMeeting = (name, entry) =>
    sameDay.beforeSaving(entry, answer => {
      if (form.getValues('id') !== entry.id) form.setValue('id', entry.id);
      record(name, { ...entry, ...answer });
    });

  const askWhichIsMeant = (name, entry) =>
    setQuestion({
      title: 'Is this another match?',
      message: `You already entered this: ${entryPhrase(unconfirmed, me)} on ${formatDay(unconfirmed.played_on)}.`,
      answers: [
        {
          label: 'Keep both',
          onPress: () => recordNewMeeting(name, { ...entry, id: newMatchId() }),
        },
        { label: 'Replace it', kind: 'outline', onPress: () => recordNewMeeting(name, entry) },
      ],
    });

  const submit = name =>
    form.handleSubmit(entry => {
      if (leaving || saving) return;
      if (!unconfirmed) recordNewMeeting(name, entry);
      else if (isAnotherMeeting(unconfirmed, entry)) askWhichIsMeant(name, entry);
      else record(name, { ...unconfirmed, ...entry });
    });
  const button = (name, props) => (
    <Button {...props} busy={saving === name} onPress={submit(name)} />
  );

  return (
    <EntryScreen
      title="Record match"
      form={form}
      actions={
        <>
          {unconfirmed && button('later', { label: 'Send later', kind: 'outline' })}
          {button('save', { label: 'Save' })}
          {button('another', { label: 'Save and add another', kind: 'link' })}
        </>
      }
    >
      {confirmSheet}
      {sameDay.confirmSheet}
      {question && <ConfirmSheet {...question} onClose={() => setQuestion(null)} />}
    </EntryScreen>
  );
};

export default RecordMatchScreen;
