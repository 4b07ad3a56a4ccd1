import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { endSession, resumeSession } from '../../../data/account/accountThunks';
import { useRetries } from '../../../data/account/useRetries';
import { spacing } from '../../../theme';

/** Stands in for the app while the token cannot be read, and keeps trying to read it. */
const KeychainLocked = ({ onResolved }) => {
  const dispatch = useDispatch();

  const resume = useCallback(async () => {
    const resumed = await dispatch(resumeSession()).unwrap();
    onResolved(resumed);
    return resumed;
  }, [dispatch, onResolved]);
  useRetries(resume);

  // Android can lose a Keystore key for good, and reports that as it does a passing fault.
  const signInAgain = async () => {
    await dispatch(endSession('expired'));
    onResolved(true);
  };

  return (
    <ScrollView contentContainerStyle={styles.middle}>
      <EmptyState
        icon="lock-outline"
        title="Your sign-in cannot be read just now"
        message="You are still signed in, and your matches are safe. Unlocking or restarting the phone usually helps."
        action={{ label: 'Try again', onPress: resume }}
      />
      <Button kind="quiet" label="Sign in with my password" onPress={signInAgain} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', padding: spacing[16] },
});

export default KeychainLocked;
