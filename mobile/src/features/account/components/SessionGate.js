import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import { endSession, resumeSession } from '../../../data/account/accountThunks';
import { revokeRetiredTokens } from '../../../data/account/retiredTokens';
import { useRetries } from '../../../data/account/useRetries';
import { selectPlayerId } from '../../../data/session/sessionSlice';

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
    <Screen>
      <View style={styles.middle}>
        <EmptyState
          icon="lock-outline"
          title="Your sign-in cannot be read just now"
          message="You are still signed in, and your matches are safe. Unlocking or restarting the phone usually helps."
          action={{ label: 'Try again', onPress: resume }}
        />
        <Button kind="quiet" label="Sign in with my password" onPress={signInAgain} />
      </View>
    </Screen>
  );
};

/** Holds the app back until the stored sign-in is `resumed`, and sees past sign-outs through. */
const SessionGate = ({ resumed, children }) => {
  const dispatch = useDispatch();
  const playerId = useSelector(selectPlayerId);
  const [isOpen, setIsOpen] = useState(resumed);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- each sign-out retires another token
  useRetries(useCallback(() => dispatch(revokeRetiredTokens()).unwrap(), [dispatch, playerId]));

  return isOpen ? children : <KeychainLocked onResolved={setIsOpen} />;
};

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });

export default SessionGate;
