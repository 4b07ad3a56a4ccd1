import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { resetRequestSchema, resetSchema } from '../../../../../rules/schemas/account';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import FormText from '../../../components/FormText';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { requestResetCode, resetPassword } from '../../../data/account/accountThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import EmailField from '../components/EmailField';
import PasswordField from '../components/PasswordField';

const ResetPasswordScreen = () => {
  const dispatch = useDispatch();
  const [step, setStep] = useState('address');
  const hasCode = step !== 'address';
  const form = useSchemaForm(hasCode ? resetSchema : resetRequestSchema, {
    email: '',
    code: '',
    password: '',
  });
  const { save, saving } = useSaving({ form });

  const sendCode = async () => {
    if (!(await form.trigger('email'))) return;
    form.clearErrors();
    await save(async () => {
      await dispatch(requestResetCode(form.getValues('email'))).unwrap();
      if (step === 'sent') dispatch(toastShown('Asked again. An earlier code still works too.'));
      setStep('sent');
    }, 'send');
  };
  const reset = form.handleSubmit(values =>
    save(() => dispatch(resetPassword(values)).unwrap(), 'reset'),
  );

  return (
    <Screen title="Reset password">
      {step === 'sent' ? (
        <Notice
          tone="good"
          title="Check your e-mail"
          message="If this address has an account, an 8-digit code is on its way. It works for 15 minutes."
        />
      ) : (
        <Text tone="muted">We e-mail you a code, and with it you choose a new password.</Text>
      )}
      <EmailField form={form} onSubmitEditing={hasCode ? undefined : sendCode} />
      {hasCode && (
        <>
          <FormText
            form={form}
            name="code"
            label="Code"
            icon="key-outline"
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <PasswordField isNew form={form} label="New password" onSubmitEditing={reset} />
        </>
      )}
      <FieldError message={form.formState.errors.root?.message} />
      {hasCode && (
        <Button label="Set password and sign in" busy={saving === 'reset'} onPress={reset} />
      )}
      <Button
        kind={hasCode ? 'link' : 'primary'}
        label={hasCode ? 'Send another code' : 'Send code'}
        busy={saving === 'send'}
        onPress={sendCode}
      />
      {!hasCode && (
        <Button kind="link" label="I already have a code" onPress={() => setStep('typing')} />
      )}
    </Screen>
  );
};

export default ResetPasswordScreen;
