import { useNavigation } from '@react-navigation/native';

import Button from '../../../components/Button';
import ListStatus from '../../../components/ListStatus';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useRemote } from '../../../data/requests/useRemote';
import { venueLabel } from '../../../utils/matchText';
import { venuePlace } from '../venueText';
import { loadVenue } from '../venueThunks';

/** What can be done about a venue that is wrong: its author corrects it, and anyone reports it. */
const VenueActionsSheet = ({ venue, onClose }) => {
  const navigation = useNavigation();
  const remote = useRemote(loadVenue, venue.id, { enabled: !venue.unsent });
  const open = (screen, params) => () => {
    onClose();
    navigation.navigate(screen, params);
  };
  const obstacle = venue.unsent
    ? 'You can correct this venue once it has synced.'
    : remote.offline && 'Correcting or reporting a venue needs a connection.';

  return (
    <Sheet title={venue.name} onClose={onClose}>
      <Text tone="muted">{venuePlace(venue)}</Text>
      <ListStatus remote={remote} note={obstacle} />
      {remote.data?.mine && (
        <Button
          label="Correct this venue"
          disabled={Boolean(obstacle)}
          onPress={open('CorrectVenue', { id: venue.id })}
        />
      )}
      <Button
        kind="outline"
        label="Report this venue"
        disabled={Boolean(obstacle)}
        onPress={open('Feedback', { venue_id: venue.id, name: venueLabel(venue) })}
      />
    </Sheet>
  );
};

export default VenueActionsSheet;
