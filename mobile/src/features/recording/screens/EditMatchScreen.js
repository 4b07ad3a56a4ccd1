import { resultOf } from '../../../../../rules/matches';
import { matchSchema } from '../../../../../rules/schemas/matches';
import Button from '../../../components/Button';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { editMatch } from '../../../data/matches/matchThunks';
import { sameEntry } from '../../../data/sending/delivery';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { withMatch } from '../../matches/components/withMatch';
import { useSameDayWarning } from '../../matches/useSameDayWarning';
import EntryScreen from '../components/EntryScreen';
import { entryOf, isAnotherMeeting } from '../entry';
import { queueEntry } from '../recordingThunks';
import { useEditGuard } from '../useEditGuard';
import { useEntrySaving } from '../useEntrySaving';

const EditMatchScreen = ({ match, me, navigation }) => {
  const form = useSchemaForm(matchSchema, entryOf(match, me));
  const { send, saving, unconfirmed, asSent } = useEntrySaving(form);
  const isQueued = match.unsent && (saving || asSent);
  const { leave, leaving, confirmSheet } = useLeaveGuard(form.formState.isDirty && !isQueued);
  const editGuard = useEditGuard({ action: 'edit', form, match, me, busy: saving || leaving });
  const sameDay = useSameDayWarning({
    onOpen: id => leave(() => navigation.replace('MatchDetail', { id })),
  });

  const store = (name, entry) => {
    const { id, opponent_id, guest_name } = entry;
    const change = match.unsent
      ? queueEntry({ entry, later: name === 'later', isFormOpen: navigation.isFocused })
      : editMatch({ id, version: match.version, opponent_id, guest_name, ...resultOf(entry) });
    return send({ name, entry, change, onDone: () => leave() });
  };

  const submit = name =>
    form.handleSubmit(entry => {
      if (match.declined && sameEntry(match, entry)) {
        return form.setError('root', {
          message: 'Nothing has changed, so they would not be asked again.',
        });
      }
      return isAnotherMeeting(unconfirmed ?? match, entry)
        ? sameDay.beforeSaving(entry, answer => store(name, { ...entry, ...answer }))
        : store(name, { ...entry, distinct_from: match.distinct_from });
    });
  const button = (name, props) => (
    <Button
      {...props}
      busy={saving === name}
      disabled={Boolean(editGuard.disabledReason)}
      onPress={submit(name)}
    />
  );

  return (
    <EntryScreen
      title="Edit match"
      form={form}
      consequence={match.status === 'disputed' && 'A change here closes their correction.'}
      {...editGuard}
      actions={
        <>
          {unconfirmed && match.unsent && button('later', { label: 'Send later', kind: 'outline' })}
          {button('save', { label: 'Save' })}
        </>
      }
    >
      {confirmSheet}
      {sameDay.confirmSheet}
    </EntryScreen>
  );
};

export default withMatch(EditMatchScreen);
