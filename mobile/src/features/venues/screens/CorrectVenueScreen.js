import { useState } from 'react';

import ListStatus from '../../../components/ListStatus';
import Screen from '../../../components/Screen';
import { useRemote } from '../../../data/requests/useRemote';
import VenueCorrection from '../components/VenueCorrection';
import { loadVenue } from '../venueThunks';

const TITLE = 'Correct venue';

const CorrectVenueScreen = ({ route }) => {
  // Loaded once, so that a signal that comes and goes never takes the form away.
  const [loaded, setLoaded] = useState(null);
  const remote = useRemote(loadVenue, route.params.id, { enabled: !loaded });
  if (remote.data) setLoaded(remote.data);

  if (loaded?.mine) return <VenueCorrection title={TITLE} venue={loaded.venue} />;
  return (
    <Screen title={TITLE}>
      <ListStatus
        remote={remote}
        note={
          loaded ? 'Only the player who added a venue can correct it.' : 'This needs a connection.'
        }
      />
    </Screen>
  );
};

export default CorrectVenueScreen;
