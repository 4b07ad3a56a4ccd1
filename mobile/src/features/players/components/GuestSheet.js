import { guestSchema } from '../../../../../rules/schemas/guests';
import Button from '../../../components/Button';
import FormText from '../../../components/FormText';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useSchemaForm } from '../../../utils/useSchemaForm';

/** Takes the name of an opponent who has no account. */
const GuestSheet = ({ name, onPick, onClose }) => {
  const form = useSchemaForm(guestSchema, { guest_name: name });
  const submit = form.handleSubmit(({ guest_name }) =>
    onPick({ id: null, display_name: guest_name }),
  );
  return (
    <Sheet title="Not on the app" onClose={onClose}>
      <FormText
        form={form}
        name="guest_name"
        label="Their name"
        autoFocus={!name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Text kind="detail" tone="muted">
        Only you see these matches, and they stay Not Validated. After saving, you can invite this
        person to confirm them.
      </Text>
      <Button label="Use this name" onPress={submit} />
    </Sheet>
  );
};

export default GuestSheet;
