import { useDispatch } from 'react-redux';
import { v4 as uuid } from 'uuid';

import { changedFields, RESULT_FIELDS, resultOf } from '../../../../../rules/matches';
import {
  correctionSchema,
  MAX_NOTE_LENGTH,
  UNCHANGED_CORRECTION_MESSAGE,
} from '../../../../../rules/schemas/matches';
import Button from '../../../components/Button';
import FormText from '../../../components/FormText';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { suggestCorrection } from '../../../data/matches/matchThunks';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { withMatch } from '../../matches/components/withMatch';
import EntryScreen from '../../recording/components/EntryScreen';
import { entryOf } from '../../recording/entry';
import { useEditGuard } from '../../recording/useEditGuard';
import { useEntrySaving } from '../../recording/useEntrySaving';

const SuggestCorrectionScreen = ({ match, me }) => {
  const dispatch = useDispatch();
  // The id is the correction's own, so that a retry suggests nothing twice.
  const form = useSchemaForm(correctionSchema, {
    ...entryOf(match, me),
    id: uuid(),
    version: match.version,
    note: '',
  });
  const { send, saving } = useEntrySaving(form);
  const { leave, leaving, confirmSheet } = useLeaveGuard(form.formState.isDirty);
  const editGuard = useEditGuard({ action: 'correct', form, match, me, busy: saving || leaving });

  const finish = (entry, { corrections } = match) => {
    const stored = corrections.find(({ id }) => id === entry.id);
    if (stored && changedFields(stored, entry, [...RESULT_FIELDS, 'note']).length > 0) {
      dispatch(toastShown('Your first correction had arrived after all, so that one stands.'));
    }
    leave();
  };

  const submit = form.handleSubmit(entry => {
    if (changedFields(match, entry, RESULT_FIELDS).length === 0) {
      return form.setError('root', { message: UNCHANGED_CORRECTION_MESSAGE });
    }
    const correction = {
      id: entry.id,
      note: entry.note,
      version: match.version,
      ...resultOf(entry),
    };
    const change = suggestCorrection({ matchId: match.id, ...correction });
    return send({ entry, change, onDone: finish });
  });

  return (
    <EntryScreen
      typed
      title="Suggest correction"
      form={form}
      {...editGuard}
      actions={
        <Button
          label="Send correction"
          busy={Boolean(saving)}
          disabled={Boolean(editGuard.disabledReason)}
          onPress={submit}
        />
      }
    >
      <FormText
        multiline
        form={form}
        name="note"
        label="Note (optional)"
        hint={`Up to ${MAX_NOTE_LENGTH} characters.`}
      />
      {confirmSheet}
    </EntryScreen>
  );
};

export default withMatch(SuggestCorrectionScreen);
