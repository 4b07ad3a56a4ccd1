import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Row from '../../../components/Row';
import { signOut } from '../../../data/account/accountThunks';
import { selectUnsentCount } from '../../../data/outbox/outboxSlice';
import { unsentCount } from '../../../utils/words';
import SignOutSheet from '../../account/components/SignOutSheet';

const SignOutRow = () => {
  const dispatch = useDispatch();
  const unsent = useSelector(selectUnsentCount);
  const [asking, setAsking] = useState(false);
  // They can be sent while the question is open.
  if (asking && unsent === 0) setAsking(false);

  return (
    <>
      <Row
        icon="logout"
        title="Sign out"
        subtitle={unsent > 0 && `${unsentCount(unsent)} on this phone`}
        onPress={() => (unsent > 0 ? setAsking(true) : dispatch(signOut()))}
      />
      {asking && <SignOutSheet unsent={unsent} onClose={() => setAsking(false)} />}
    </>
  );
};

export default SignOutRow;
