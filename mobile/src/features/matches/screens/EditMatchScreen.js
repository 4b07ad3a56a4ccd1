import { useDispatch } from 'react-redux';

import { changedFields, ENTRY_FIELDS } from '../../../../../rules/matches';
import { matchSchema } from '../../../../../rules/schemas';
import Button from '../../../components/Button';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { useSaving } from '../../notices/useSaving';
import { saveMatch } from '../../outbox/outboxThunks';
import EntryScreen from '../components/EntryScreen';
import { withMatch } from '../components/withMatch';
import { entryOf, resultOf } from '../entry';
import { editMatch } from '../matchThunks';
import { useRevision } from '../useRevision';
import { useSameDayWarning } from '../useSameDayWarning';

const EditMatchScreen = ({ match, me, navigation }) => {
  const dispatch = useDispatch();
  const form = useSchemaForm(matchSchema, entryOf(match, me));
  const { save, saving } = useSaving({ form });
  const { leave, leaving, question } = useLeaveGuard(
    form.formState.isDirty && !(saving && match.unsent),
  );
  const revision = useRevision('edit', match, me, saving || leaving);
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
      {...revision}
      actions={
        <Button
          label="Save"
          busy={Boolean(saving)}
          disabled={Boolean(revision.hindrance)}
          onPress={submit}
        />
      }
    >
      {question}
      {sameDay.question}
    </EntryScreen>
  );
};

export default withMatch(EditMatchScreen);
