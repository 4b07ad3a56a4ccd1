import Row from '../../../components/Row';
import { countryName } from '../../../utils/countries';
import { formatNumber, joinDetails } from '../../../utils/words';

const formatDistance = km => `${km < 10 ? km.toFixed(1) : formatNumber(Math.round(km))} km`;

const VenueRow = ({ venue: { name, city, country, distance_km }, onPress }) => (
  <Row
    icon="map-marker"
    title={name}
    subtitle={joinDetails(
      `${city}, ${countryName(country)}`,
      Number.isFinite(distance_km) && formatDistance(distance_km),
    )}
    onPress={onPress}
  />
);

export default VenueRow;
