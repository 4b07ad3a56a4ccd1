import { useDispatch } from 'react-redux';

import { changedFields, ENTRY_FIELDS } from '../../../../../rules/matches';
import { matchSchema } from '../../../../../rules/schemas/matches';
import Button from '../../../components/Button';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { editMatch } from '../../../data/matches/matchThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { saveMatch } from '../../../data/sending/sendingThunks';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { withMatch } from '../../matches/components/withMatch';
import { useSameDayWarning } from '../../matches/useSameDayWarning';
import EntryScreen from '../components/EntryScreen';
import { entryOf, resultOf } from '../entry';
import { useEditGuard } from '../useEditGuard';

const EditMatchScreen = ({ match, me, navigation }) => {
  const dispatch = useDispatch();
  const form = useSchemaForm(matchSchema, entryOf(match, me));
  const { save, saving } = useSaving({ form });
  const { leave, leaving, confirmSheet } = useLeaveGuard(
    form.formState.isDirty && !(saving && match.unsent),
  );
  const editGuard = useEditGuard('edit', match, me, saving || leaving);
  const sameDay = useSameDayWarning({
    onOpen: id => leave(() => navigation.replace('MatchDetail', { id })),
  });

  const store = entry =>
    save(async () => {
      const { id, opponent_id, guest_name } = entry;
      const change = match.unsent
        ? saveMatch({ entry, revised: true, isFormOpen: navigation.isFocused })
        : editMatch({ id, version: match.version, opponent_id, guest_name, ...resultOf(entry) });
      await dispatch(change).unwrap();
      leave();
    });

  const submit = form.handleSubmit(entry => {
    const changed = changedFields(match, entry, ENTRY_FIELDS);
    if (changed.length === 0 && match.declined) {
      return form.setError('root', {
        message: 'Nothing has changed, so they would not be asked again.',
      });
    }
    const moved = changed.some(field => ['opponent_id', 'guest_name', 'played_on'].includes(field));
    return moved ? sameDay.beforeSaving(entry, () => store(entry)) : store(entry);
  });

  return (
    <EntryScreen
      title="Edit match"
      form={form}
      {...editGuard}
      actions={
        <Button
          label="Save"
          busy={Boolean(saving)}
          disabled={Boolean(editGuard.disabledReason)}
          onPress={submit}
        />
      }
    >
      {confirmSheet}
      {sameDay.confirmSheet}
    </EntryScreen>
  );
};

export default withMatch(EditMatchScreen);
