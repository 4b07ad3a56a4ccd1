import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useFormStatus } from '../utils/formStatus';
import ConfirmSheet from './ConfirmSheet';

const UNSAVED = { title: 'Leave without saving?', message: 'What you entered here will be lost.' };
const UNCONFIRMED = {
  title: 'Leave without an answer?',
  message: 'What you sent may have been saved, but this form will not be kept.',
};

/**
 * Asks before unsaved typing is lost. Render `confirmSheet`, and leave after a save through
 * `leave(go)`, which lifts the guard before it navigates.
 */
export const useLeaveGuard = unsaved => {
  const navigation = useNavigation();
  const { saving, unknown } = useFormStatus();
  const [blocked, setBlocked] = useState(null);
  const [exit, setExit] = useState(null);

  usePreventRemove(unsaved && !exit, ({ data }) => setBlocked(data.action));
  useEffect(() => {
    exit?.go();
  }, [exit]);

  const leave = (go = () => navigation.goBack()) => setExit({ go });
  const discard = () => leave(() => navigation.dispatch(blocked));
  const confirmSheet = blocked && (
    <ConfirmSheet
      {...(saving || unknown ? UNCONFIRMED : UNSAVED)}
      answers={[{ label: 'Leave', kind: 'danger', onPress: discard }]}
      cancel="Keep editing"
      onClose={() => setBlocked(null)}
    />
  );
  return { leave, leaving: Boolean(exit), confirmSheet };
};
