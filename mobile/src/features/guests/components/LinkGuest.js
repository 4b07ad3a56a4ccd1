import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { rivalKey } from '../../../../../rules/matches';
import { playerTag } from '../../../../../rules/players';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { selectHistory } from '../../../data/history/historySlice';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { countryName } from '../../../utils/countries';
import { joinDetails, matchCount } from '../../../utils/words';
import OpponentSheet from '../../players/components/OpponentSheet';
import { linkMatches } from '../guestThunks';

/** Hands a guest's matches, one or all, to the account that the guest has since made. */
const LinkGuest = ({ match, me, disabled }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const { save, saving } = useSaving();
  const [step, setStep] = useState(null);
  const close = () => setStep(null);

  const confirm = player => {
    const all = selectHistory(store.getState()).filter(
      other => rivalKey(other, me) === rivalKey(match, me),
    );
    setStep({ player, all: all.map(({ id }) => id) });
  };
  const link = ids =>
    save(async () => {
      await dispatch(linkMatches({ playerId: step.player.id, ids })).unwrap();
      dispatch(
        toastShown(`${matchCount(ids.length)} sent to ${step.player.display_name} to confirm.`),
      );
    });

  const { player, all } = step ?? {};
  return (
    <>
      <Button
        kind="outline"
        label="They joined? Link to their account"
        busy={Boolean(saving)}
        disabled={disabled}
        onPress={() => setStep({})}
      />
      {step && !player && (
        <OpponentSheet
          playersOnly
          title="Link to a player"
          startWith={match.guest_name}
          onPick={confirm}
          onClose={close}
        />
      )}
      {player && (
        <ConfirmSheet
          title={`Link to ${player.display_name}?`}
          message={`${player.display_name} (${joinDetails(player.country && countryName(player.country), playerTag(player.id))}) will see what you link, and be asked to confirm it. You have ${matchCount(all.length)} against ${match.guest_name}.`}
          answers={[
            all.length > 1 && {
              label: `Link all ${matchCount(all.length)}`,
              onPress: () => link(all),
            },
            {
              label: 'Link this match',
              kind: all.length > 1 ? 'outline' : 'primary',
              onPress: () => link([match.id]),
            },
          ]}
          onClose={close}
        />
      )}
    </>
  );
};

export default LinkGuest;
