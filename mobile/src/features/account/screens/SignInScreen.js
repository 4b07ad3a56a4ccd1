import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { signInSchema, signUpSchema } from '../../../../../rules/schemas/account';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FieldError from '../../../components/FieldError';
import Logo from '../../../components/Logo';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import Text from '../../../components/Text';
import { signIn, signUp } from '../../../data/account/accountThunks';
import { selectFirstLaunch } from '../../../data/launch/firstLaunchSlice';
import { selectPendingLink } from '../../../data/launch/pendingLinkSlice';
import { useSaving } from '../../../data/requests/useSaving';
import { selectLastSignOut } from '../../../data/session/lastSignOutSlice';
import { radius, spacing } from '../../../theme';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import EmailField from '../components/EmailField';
import LinkNotice from '../components/LinkNotice';
import PasswordField from '../components/PasswordField';
import SignOutNotice from '../components/SignOutNotice';

const MODES = [
  [false, 'Sign in'],
  [true, 'Sign up'],
];

const SignInScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const justLeft = useSelector(selectLastSignOut);
  const firstLaunch = useSelector(selectFirstLaunch);
  const link = useSelector(selectPendingLink);
  const [chosen, setChosen] = useState(null);
  // Any link but an invitation is for someone who has an account.
  const isNew = chosen ?? (firstLaunch && !justLeft && (!link || Boolean(link.token)));
  const form = useSchemaForm(isNew ? signUpSchema : signInSchema, { email: '', password: '' });
  const { save, saving } = useSaving({ form });

  const submit = form.handleSubmit(values =>
    save(() => dispatch((isNew ? signUp : signIn)(values)).unwrap()),
  );
  const switchTo = mode => {
    setChosen(mode);
    form.clearErrors();
  };

  return (
    <Screen>
      <View style={[styles.brand, { paddingTop: insets.top + spacing[32] }]}>
        <Logo />
        <Text role="heading" kind="brand" align="center">
          {'Squash '}
          <Text kind="brand" tone="accent">
            Match Record
          </Text>
        </Text>
        <Text tone="muted" align="center">
          Every match, agreed by both players
        </Text>
      </View>
      <SignOutNotice />
      <LinkNotice />
      <Card role="form" style={styles.card}>
        <SegmentedControl
          label="Sign in or sign up"
          options={MODES}
          value={isNew}
          onChange={switchTo}
        />
        <EmailField
          form={form}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField form={form} isNew={isNew} onSubmitEditing={submit} />
        <FieldError message={form.formState.errors.root?.message} />
        <Button
          label={isNew ? 'Create account' : 'Sign in'}
          busy={Boolean(saving)}
          onPress={submit}
        />
        {!isNew && (
          <Button
            kind="link"
            label="Reset password"
            onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          />
        )}
      </Card>
      <Button kind="quiet" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing[8], paddingBottom: spacing[16] },
  card: { borderRadius: radius.sheet },
});

export default SignInScreen;
