import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { venuePlace } from '../venueText';
import VenueRow from './VenueRow';

const MOST_SHOWN = 3;

/** Warns that a new venue may be one of these, and never refuses it. */
const SimilarVenuesSheet = ({ venues, onUse, onSaveAnyway, onClose }) => {
  const only = venues.length === 1 && venues[0];
  const answer = (handle, venue) => () => {
    onClose();
    handle(venue);
  };
  return (
    <Sheet
      title={only ? 'A similar venue is already listed' : 'Similar venues are already listed'}
      onClose={onClose}
    >
      <Text tone="muted">
        {only ? `${only.name}, ${venuePlace(only)}` : 'Tap one to use it'}. Add yours only if it is
        another place.
      </Text>
      {only ? (
        <Button label="Use the listed venue" onPress={answer(onUse, only)} />
      ) : (
        venues
          .slice(0, MOST_SHOWN)
          .map(venue => <VenueRow key={venue.id} venue={venue} onPress={answer(onUse, venue)} />)
      )}
      <Button kind="outline" label="Save anyway" onPress={answer(onSaveAnyway)} />
      <Button kind="quiet" label="Cancel" onPress={onClose} />
    </Sheet>
  );
};

export default SimilarVenuesSheet;
