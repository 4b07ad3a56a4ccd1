import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { CODE_DIGITS, CODE_MINUTES } from '../../../../../rules/codes';
import { codeSchema } from '../../../../../rules/schemas/account';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import { confirmEmail } from '../../../data/account/credentialThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import CodeField from './CodeField';
import CodeNotice from './CodeNotice';

/**
 * Takes the code that was mailed to `email`. It closes its screen with `doneText` once
 * `selectDone(state)` holds, however the phone learns of that.
 */
const EmailCodeForm = ({ email, requests, label, selectDone, doneText }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const form = useSchemaForm(codeSchema, { code: '' });
  const { save, saving } = useSaving({ form });

  const isDone = useSelector(selectDone);
  useEffect(() => {
    if (!isDone) return;
    navigation.goBack();
    dispatch(toastShown(doneText));
  }, [dispatch, navigation, isDone, doneText]);

  const submit = form.handleSubmit(({ code }) =>
    save(() => dispatch(confirmEmail({ code, selectDone })).unwrap()),
  );

  return (
    <>
      <CodeNotice
        requests={requests}
        message={`Look for an ${CODE_DIGITS}-digit code at ${email}, also among spam. It works for ${CODE_MINUTES} minutes.`}
      />
      <CodeField form={form} enterKeyHint="go" onSubmitEditing={submit} />
      <FieldError message={form.formState.errors.root?.message} />
      <Button label={label} busy={Boolean(saving)} onPress={submit} />
    </>
  );
};

export default EmailCodeForm;
