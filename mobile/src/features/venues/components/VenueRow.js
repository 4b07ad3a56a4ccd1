import Row from '../../../components/Row';
import { formatNumber, joinDetails } from '../../../utils/words';
import { venuePlace } from '../venueText';

const formatDistance = km => `${km < 10 ? km.toFixed(1) : formatNumber(Math.round(km))} km`;

const VenueRow = ({ venue, onPress }) => (
  <Row
    icon="map-marker"
    title={venue.name}
    subtitle={joinDetails(
      venuePlace(venue),
      Number.isFinite(venue.distance_km) && formatDistance(venue.distance_km),
      venue.unsent && 'Not synced',
    )}
    onPress={onPress}
  />
);

export default VenueRow;
