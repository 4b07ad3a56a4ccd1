import Row from '../../../components/Row';
import { countryName } from '../../../utils/countries';
import { dotted, formatNumber } from '../../../utils/words';

const formatDistance = km => `${km < 10 ? km.toFixed(1) : formatNumber(Math.round(km))} km`;

const VenueRow = ({ venue: { name, city, country, distance_km }, onPress }) => (
  <Row
    icon="map-marker"
    title={name}
    subtitle={dotted(
      `${city}, ${countryName(country)}`,
      Number.isFinite(distance_km) && formatDistance(distance_km),
    )}
    onPress={onPress}
  />
);

export default VenueRow;
