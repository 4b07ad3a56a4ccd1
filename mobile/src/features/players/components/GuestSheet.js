import { guestSchema } from '../../../../../rules/schemas/guests';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import GuestNameField from './GuestNameField';

/** Takes the name of an opponent who has no account. */
const GuestSheet = ({ name, onPick, onClose }) => {
  const form = useSchemaForm(guestSchema, { guest_name: name });
  const submit = form.handleSubmit(({ guest_name }) =>
    onPick({ id: null, display_name: guest_name }),
  );
  return (
    <Sheet title="Not on the app" onClose={onClose}>
      <GuestNameField form={form} name="guest_name" autoFocus={!name} onSubmitEditing={submit} />
      <Text kind="detail" tone="muted">
        Only you see these matches, and they stay Not Validated. After saving, you can invite this
        person to confirm them.
      </Text>
      <Button label="Use this name" onPress={submit} />
    </Sheet>
  );
};

export default GuestSheet;
