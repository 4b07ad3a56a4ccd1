import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { playerTag } from '../../../../../rules/players';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ConfirmSheet from '../../../components/ConfirmSheet';
import Text from '../../../components/Text';
import { selectOffline } from '../../../data/connection/connectionSlice';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { formatNumber, joinDetails, matchCount } from '../../../utils/words';
import { selectGuest } from '../guestList';
import { undoLink } from '../guestThunks';
import LinkButton from './LinkButton';

/** Whom a guest's matches went to, with a way to link the rest and a way to take them back. */
const LinkCard = ({ link }) => {
  const dispatch = useDispatch();
  const { guest_name: guestName, player, invited, undoable } = link;
  const offline = useSelector(selectOffline);
  const rest = useSelector(state => selectGuest(state, guestName));
  const { save, saving } = useSaving();
  const [asking, setAsking] = useState(false);

  const undo = () =>
    save(async () => {
      const count = await dispatch(undoLink(link)).unwrap();
      dispatch(
        toastShown(
          count > 0
            ? `${matchCount(count)} taken back from ${player.display_name}.`
            : 'No match was left to take back.',
        ),
      );
    });

  return (
    <Card title={invited ? 'Invitation accepted' : 'Linked'}>
      <Text>
        {`Matches against your guest “${guestName}” went to ${player.display_name} (${playerTag(player.id)}).`}
      </Text>
      <Text kind="detail" tone="muted">
        {joinDetails(
          undoable > 0 ? `${matchCount(undoable)} not yet approved` : 'Nothing waits for approval',
          rest && `${formatNumber(rest.played)} not linked`,
        )}
      </Text>
      {rest && <LinkButton label="Link the rest" guest={rest} to={player} disabled={offline} />}
      {undoable > 0 && (
        <Button
          kind="outline"
          label="Wrong person? Undo"
          busy={Boolean(saving)}
          disabled={offline}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && undoable > 0 && (
        <ConfirmSheet
          title="Undo this link?"
          message={`${matchCount(undoable)} will leave ${player.display_name}'s record, and be against your guest ${guestName} again. Approved matches are locked, and stay.`}
          answers={[{ label: 'Undo link', kind: 'danger', onPress: undo }]}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
};

export default LinkCard;
