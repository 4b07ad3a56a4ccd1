import Row from '../../../components/Row';
import { countryName } from '../../../utils/countries';
import { dotted, matchCount } from '../../../utils/words';
import { taggedName } from '../rivals';

/** A player, with whatever is known that tells them from a namesake. */
const PlayerRow = ({ player, onPress }) => (
  <Row
    initial={player.display_name}
    title={taggedName(player)}
    subtitle={dotted(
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
