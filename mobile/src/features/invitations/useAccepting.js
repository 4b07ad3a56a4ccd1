import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useSaving } from '../../data/requests/useSaving';
import { toastShown } from '../../data/toasts/toastsSlice';
import { goHome } from '../../utils/goHome';
import { formatNumber, matchCount } from '../../utils/words';
import { answerRoute, twinsRoute } from '../matches/answerRoute';
import { acceptInvitation } from './invitationThunks';

/** Accepts the opened invitation, and leads on to its results. `refusal` is the server's reason. */
export const useAccepting = ({ token, preview, dead }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { save, saving, unknown } = useSaving();
  const [refusal, setRefusal] = useState(null);
  const repeated = useRef(false);

  const leadOn = ({ linked, remaining, inviter_id, waiting, twins }) => {
    if (twins.length > 0) navigation.replace(...twinsRoute(twins));
    else if (waiting.length > 1) navigation.replace('ApproveMany', { playerId: inviter_id });
    else if (waiting.length === 1) navigation.replace(...answerRoute(waiting[0]));
    else goHome(navigation);

    if (remaining > 0) {
      const rest = `${preview.inviter} can send the other ${formatNumber(remaining)} once you have answered.`;
      dispatch(toastShown(`You have the latest ${matchCount(linked)}. ${rest}`));
    } else if (waiting.length === 0 || unknown) dispatch(toastShown('Invitation accepted.'));
  };

  const accept = () =>
    save(async () => {
      setRefusal(null);
      try {
        leadOn(await dispatch(acceptInvitation(token)).unwrap());
      } catch (error) {
        if (!error.final) throw error;
        setRefusal({ token, message: error.message });
      }
    });

  // A link that died after a lost reply was probably used by this very player. A repeat tells.
  useEffect(() => {
    if (!dead || !unknown || repeated.current) return;
    repeated.current = true;
    accept();
  });

  return {
    accept,
    accepting: Boolean(saving),
    unknown,
    refusal: refusal && refusal.token === token ? refusal.message : null,
  };
};
