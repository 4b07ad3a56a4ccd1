import { useDispatch, useSelector } from 'react-redux';

import { newPasswordSchema } from '../../../../../rules/schemas/account';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { changePassword } from '../../../data/account/credentialThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { selectProfile } from '../../../data/session/sessionSlice';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import PasswordField from '../components/PasswordField';

const RESET = 'Sign out, then choose Reset password.';
// With a mistyped address, signing out would lose the account.
const CONFIRM_FIRST = 'Confirm your e-mail first. Then you can sign out and reset it.';

const ChangePasswordScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { email_confirmed } = useSelector(selectProfile);
  const form = useSchemaForm(newPasswordSchema, { password: '', new_password: '' });
  const { save, saving } = useSaving({ form });

  const submit = form.handleSubmit(values =>
    save(async () => {
      await dispatch(changePassword(values)).unwrap();
      navigation.goBack();
      dispatch(toastShown('Your password is changed.'));
    }),
  );

  return (
    <Screen title="Change password">
      <Text tone="muted">You stay signed in here. Your other devices will be signed out.</Text>
      <PasswordField
        form={form}
        label="Current password"
        hint={`Forgotten it? ${email_confirmed ? RESET : CONFIRM_FIRST}`}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <PasswordField
        isNew
        form={form}
        name="new_password"
        label="New password"
        onSubmitEditing={submit}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <Button label="Change password" busy={Boolean(saving)} onPress={submit} />
    </Screen>
  );
};

export default ChangePasswordScreen;
