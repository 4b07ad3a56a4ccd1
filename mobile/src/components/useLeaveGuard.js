import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import ConfirmSheet from './ConfirmSheet';

/**
 * Asks before unsaved typing is lost. Render `confirmSheet`, and leave after a save through
 * `leave(go)`, which lifts the guard before it navigates.
 */
export const useLeaveGuard = unsaved => {
  const navigation = useNavigation();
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
      title="Leave without saving?"
      message="What you entered here will be lost."
      answers={[{ label: 'Leave', kind: 'danger', onPress: discard }]}
      cancel="Keep editing"
      onClose={() => setBlocked(null)}
    />
  );
  return { leave, leaving: Boolean(exit), confirmSheet };
};
