import { useSelector } from 'react-redux';

import Notice from '../../../components/Notice';
import { selectLastSignOut } from '../../../data/session/lastSignOutSlice';
import { unsentCount } from '../../../utils/words';

/** Says how the last sign-in ended, and what became of anything unsent. */
const SignOutNotice = () => {
  const { reason, unsent } = useSelector(selectLastSignOut) ?? {};
  if (reason === 'deleted') {
    return (
      <Notice
        tone="good"
        title="Your account has been deleted"
        message="Nothing of it is left on this phone."
      />
    );
  }
  if (reason === 'restored') {
    return (
      <Notice
        title="You are signed out"
        message="The server was restored from a backup. Sign in again, or sign up with the same e-mail if your account is gone. This phone has kept your matches, and will offer to resend any that were lost."
      />
    );
  }
  if (reason !== 'expired' && !unsent) return null;
  const waiting = `${unsentCount(unsent)} will be sent when you next sign in on this phone.`;
  return (
    <Notice title="You are signed out" message={unsent ? waiting : 'Sign in again to carry on.'} />
  );
};

export default SignOutNotice;
