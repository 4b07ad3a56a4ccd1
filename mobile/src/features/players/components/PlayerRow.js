import Row from '../../../components/Row';
import { taggedName } from '../../../data/timeline/rivals';
import { countryName } from '../../../utils/countries';
import { joinDetails, matchCount } from '../../../utils/words';

/** A player, with whatever is known that tells them from a namesake. */
const PlayerRow = ({ player, onPress }) => (
  <Row
    initial={player.display_name}
    title={taggedName(player)}
    subtitle={joinDetails(
      !player.id && 'Not on the app',
      player.country && countryName(player.country),
      player.region,
      player.home_venue?.name,
      player.played > 0 && `${matchCount(player.played)} together`,
    )}
    onPress={onPress}
  />
);

export default PlayerRow;
