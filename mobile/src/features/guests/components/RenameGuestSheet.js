import { useDispatch, useStore } from 'react-redux';

import { renameSchema } from '../../../../../rules/schemas/guests';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import Sheet from '../../../components/Sheet';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { matchCount } from '../../../utils/words';
import GuestNameField from '../../players/components/GuestNameField';
import { selectGuest } from '../guestList';
import { renameGuest } from '../guestThunks';

/** Another guest's name is not taken here, but handed to `onTaken`, which can offer to merge. */
const RenameGuestSheet = ({ guest, onTaken, onClose }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const name = guest.display_name;
  const form = useSchemaForm(renameSchema, { guest_name: name, new_name: name });
  const { save, saving } = useSaving({ form, onWentThrough: onClose });

  const submit = form.handleSubmit(values => {
    const state = store.getState();
    const other = selectGuest(state, values.new_name);
    if (other && other.key !== guest.key && selectGuest(state, name)) return onTaken(other);
    return save(async () => {
      await dispatch(renameGuest(values)).unwrap();
      onClose();
      dispatch(toastShown(`Renamed to ${values.new_name}.`));
    });
  });

  return (
    <Sheet title="Rename guest" onClose={onClose}>
      <GuestNameField
        form={form}
        name="new_name"
        hint={`It changes on ${matchCount(guest.played)}.`}
        autoFocus
        onSubmitEditing={submit}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Button label="Save name" busy={Boolean(saving)} onPress={submit} />
    </Sheet>
  );
};

export default RenameGuestSheet;
