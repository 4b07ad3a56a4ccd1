import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { rivalKey } from '../../../../../rules/matches';
import Button from '../../../components/Button';
import { useSaving } from '../../../data/requests/useSaving';
import { selectTimeline } from '../../../data/timeline/timeline';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { formatNumber, matchCount } from '../../../utils/words';
import OpponentSheet from '../../players/components/OpponentSheet';
import { linkGuest } from '../guestThunks';
import LinkSheet from './LinkSheet';

const outcomeText = ({ linked, full }, wanted, name) => {
  if (linked === 0) {
    return full
      ? `Nothing was linked. ${name} must first answer some of your results.`
      : 'Nothing was linked. Those matches have changed since you chose them.';
  }
  const done = `${matchCount(linked)} linked, for ${name} to confirm.`;
  return full
    ? `${done} Link the other ${formatNumber(wanted - linked)} once those are answered.`
    : done;
};

/**
 * Hands a guest's matches to the account that the guest has since made: all of them, or one
 * `match`. It asks for the player, unless it is told whom `to` link them.
 */
const LinkButton = ({ guest, match, to, ...button }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const { save, saving } = useSaving();
  const [step, setStep] = useState(null);
  const close = () => setStep(null);

  // The count that is confirmed is the count that is linked, whatever arrives meanwhile.
  const confirm = player => {
    const all = selectTimeline(store.getState()).filter(other => rivalKey(other) === guest.key);
    setStep({ player, ids: all.map(({ id }) => id) });
  };
  const link = ids =>
    save(async () => {
      const { player } = step;
      const outcome = await dispatch(linkGuest({ name: guest.display_name, player, ids })).unwrap();
      dispatch(toastShown(outcomeText(outcome, ids.length, player.display_name)));
    });

  return (
    <>
      <Button
        kind="outline"
        busy={Boolean(saving)}
        onPress={() => (to ? confirm(to) : setStep({}))}
        {...button}
      />
      {step && !step.player && (
        <OpponentSheet
          playersOnly
          title="Link to a player"
          startWith={guest.display_name}
          onPick={confirm}
          onClose={close}
        />
      )}
      {step?.player && (
        <LinkSheet {...step} guest={guest} match={match} onLink={link} onClose={close} />
      )}
    </>
  );
};

export default LinkButton;
