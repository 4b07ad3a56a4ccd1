import { useState } from 'react';
import { useSelector } from 'react-redux';

import { signInSchema } from '../../../../../rules/schemas/account';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { requestEmailCode } from '../../../data/account/credentialThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { selectProfile } from '../../../data/session/sessionSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import EmailCodeForm from '../components/EmailCodeForm';
import EmailField from '../components/EmailField';
import PasswordField from '../components/PasswordField';
import SendCodeButton from '../components/SendCodeButton';
import { useCodeRequests } from '../useCodeRequests';

const ChangeEmailScreen = () => {
  const { ask, requests } = useCodeRequests();
  const [oldEmail] = useState(useSelector(selectProfile).email);
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const { save, saving } = useSaving({ form });
  const [newEmail, setNewEmail] = useState(null);

  const selectChanged = state => (selectProfile(state)?.email ?? oldEmail) !== oldEmail;

  const sendCode = form.handleSubmit(async ({ email, password }) => {
    if (email === oldEmail) {
      form.setError('email', { message: 'That is already your address.' });
      return;
    }
    await save(async () => {
      await ask(requestEmailCode({ email, password }));
      setNewEmail(email);
    });
  });

  // Asking again can be refused at a field, which then has to be in view.
  const { errors } = form.formState;
  const awaitsCode = Boolean(newEmail) && !errors.email && !errors.password;

  return (
    <Screen title="Change e-mail">
      <Text tone="muted">
        {awaitsCode
          ? `Your address changes to ${newEmail} once you enter its code.`
          : `You sign in as ${oldEmail}. The new address gets a code, to check that it is yours.`}
      </Text>
      {awaitsCode ? (
        <EmailCodeForm
          email={newEmail}
          requests={requests}
          label="Change e-mail"
          selectDone={selectChanged}
          doneText="Your e-mail is changed."
        />
      ) : (
        <>
          <EmailField
            form={form}
            label="New e-mail"
            autoComplete="email"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField form={form} label="Current password" onSubmitEditing={sendCode} />
        </>
      )}
      <FieldError message={errors.root?.message} />
      <SendCodeButton again={awaitsCode} busy={Boolean(saving)} onPress={sendCode} />
      {awaitsCode && (
        <Button kind="quiet" label="Use another address" onPress={() => setNewEmail(null)} />
      )}
    </Screen>
  );
};

export default ChangeEmailScreen;
