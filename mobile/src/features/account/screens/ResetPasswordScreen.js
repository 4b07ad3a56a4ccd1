import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { CODE_DIGITS, CODE_MINUTES } from '../../../../../rules/codes';
import { resetRequestSchema, resetSchema } from '../../../../../rules/schemas/account';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { resetPassword } from '../../../data/account/accountThunks';
import { requestResetCode } from '../../../data/account/credentialThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import CodeField from '../components/CodeField';
import CodeNotice from '../components/CodeNotice';
import EmailField from '../components/EmailField';
import PasswordField from '../components/PasswordField';
import SendCodeButton from '../components/SendCodeButton';
import { useCodeRequests } from '../useCodeRequests';

// The server does not say whether it sent a mail, since that would show who has an account.
const WHERE_TO_LOOK = `If this address has an account, use the newest ${CODE_DIGITS}-digit code in its mailbox. A code works for ${CODE_MINUTES} minutes. After many requests, a new one is sent only once the last is running out.`;

const ResetPasswordScreen = ({ route }) => {
  const dispatch = useDispatch();
  const { ask, requests } = useCodeRequests();
  const [hasCode, setHasCode] = useState(false);
  const form = useSchemaForm(hasCode ? resetSchema : resetRequestSchema, {
    email: route.params?.email ?? '',
    code: '',
    password: '',
  });
  const { save, saving } = useSaving({ form });

  const sendCode = async () => {
    if (!(await form.trigger('email'))) return;
    form.clearErrors();
    await save(async () => {
      await ask(requestResetCode(form.getValues('email')));
      setHasCode(true);
    }, 'send');
  };
  const reset = form.handleSubmit(values =>
    save(() => dispatch(resetPassword(values)).unwrap(), 'reset'),
  );

  return (
    <Screen title="Reset password">
      {requests > 0 ? (
        <CodeNotice requests={requests} message={WHERE_TO_LOOK} />
      ) : (
        <Text tone="muted">A code by e-mail lets you choose a new password.</Text>
      )}
      <EmailField form={form} onSubmitEditing={hasCode ? undefined : sendCode} />
      {hasCode && (
        <>
          <CodeField form={form} />
          <PasswordField isNew form={form} label="New password" onSubmitEditing={reset} />
        </>
      )}
      <FieldError message={form.formState.errors.root?.message} />
      {hasCode && (
        <Button label="Set password and sign in" busy={saving === 'reset'} onPress={reset} />
      )}
      <SendCodeButton again={hasCode} busy={saving === 'send'} onPress={sendCode} />
      {!hasCode && (
        <Button kind="link" label="I already have a code" onPress={() => setHasCode(true)} />
      )}
    </Screen>
  );
};

export default ResetPasswordScreen;
