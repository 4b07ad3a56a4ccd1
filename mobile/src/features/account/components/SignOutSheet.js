import { useDispatch } from 'react-redux';

import ConfirmSheet from '../../../components/ConfirmSheet';
import { signOut } from '../../../data/account/accountThunks';
import { useSaving } from '../../../data/requests/useSaving';
import { unsentCount } from '../../../utils/words';

/** Asks what is to become of the `unsent` matches, before signing out. */
const SignOutSheet = ({ unsent, onClose }) => {
  const dispatch = useDispatch();
  const { save } = useSaving({ failure: "Couldn't sign out — try again" });
  const leave = options => () => save(() => dispatch(signOut(options)).unwrap());
  return (
    <ConfirmSheet
      title={`Sign out with ${unsentCount(unsent)}?`}
      message="What you keep waits on this phone for your next sign-in. On a borrowed phone, you may prefer to discard it."
      answers={[
        { label: 'Keep and sign out', onPress: leave() },
        { label: 'Discard and sign out', kind: 'danger', onPress: leave({ discardUnsent: true }) },
      ]}
      onClose={onClose}
    />
  );
};

export default SignOutSheet;
