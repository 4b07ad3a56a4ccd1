import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { revokeRetiredTokens } from '../../../data/account/retiredTokens';
import { useRetries } from '../../../data/account/useRetries';
import { selectPlayerId } from '../../../data/session/sessionSlice';
import KeychainLocked from './KeychainLocked';

/** Holds the app back until the stored sign-in is `resumed`, and sees past sign-outs through. */
const SessionGate = ({ resumed, children }) => {
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(resumed);

  const revoke = useCallback(() => dispatch(revokeRetiredTokens()).unwrap(), [dispatch]);
  useRetries(revoke, useSelector(selectPlayerId));

  return isOpen ? children : <KeychainLocked onResolved={setIsOpen} />;
};

export default SessionGate;
