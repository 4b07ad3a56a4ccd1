import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { signInSchema, signUpSchema } from '../../../../../rules/schemas';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Mark from '../../../components/Mark';
import Notice from '../../../components/Notice';
import Problem from '../../../components/Problem';
import Screen from '../../../components/Screen';
import Segments from '../../../components/Segments';
import Text from '../../../components/Text';
import { corner, gap } from '../../../theme';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { selectFarewell } from '../../notices/noticesSlice';
import { useSaving } from '../../notices/useSaving';
import { signIn, signUp } from '../accountThunks';
import EmailField from '../components/EmailField';
import Farewell from '../components/Farewell';
import PasswordField from '../components/PasswordField';

const MODES = [
  [false, 'Sign in'],
  [true, 'Sign up'],
];

const SignInScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const justLeft = useSelector(selectFarewell);
  const [isNew, setIsNew] = useState(false);
  const form = useSchemaForm(isNew ? signUpSchema : signInSchema, { email: '', password: '' });
  const { save, saving } = useSaving({ form });

  const submit = form.handleSubmit(values =>
    save(() => dispatch((isNew ? signUp : signIn)(values)).unwrap()),
  );
  const switchTo = mode => {
    setIsNew(mode);
    form.clearErrors();
  };

  return (
    <Screen>
      <View style={[styles.brand, { paddingTop: insets.top + gap[32] }]}>
        <Mark />
        <Text role="heading" kind="brand" align="center">
          {'Squash '}
          <Text kind="brand" tone="ball">
            Match Record
          </Text>
        </Text>
        <Text tone="muted" align="center">
          Every match, agreed by both players
        </Text>
      </View>
      <Farewell />
      {route.params?.toDelete && !justLeft && (
        <Notice tone="muted" message="Sign in to delete your account." />
      )}
      <Card role="form" style={styles.card}>
        <Segments label="Sign in or sign up" options={MODES} value={isNew} onChange={switchTo} />
        <EmailField
          form={form}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField form={form} isNew={isNew} onSubmitEditing={submit} />
        <Problem message={form.formState.errors.root?.message} />
        <Button
          label={isNew ? 'Create account' : 'Sign in'}
          busy={Boolean(saving)}
          onPress={submit}
        />
        {!isNew && (
          <Button
            kind="link"
            label="Reset password"
            onPress={() => navigation.navigate('ResetPassword')}
          />
        )}
      </Card>
      <Button kind="quiet" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: gap[8], paddingBottom: gap[16] },
  card: { borderRadius: corner.sheet },
});

export default SignInScreen;
