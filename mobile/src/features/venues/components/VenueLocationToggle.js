import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import FieldError from '../../../components/FieldError';
import Row from '../../../components/Row';
import { locate } from '../../../services/location';

/** Coordinates are published, so they are taken only from a player who stands at the venue. */
const VenueLocationToggle = ({ form }) => {
  const here = useWatch({ control: form.control, name: 'lat' }) !== null;
  const [status, setStatus] = useState(null);

  const toggle = async () => {
    setStatus('locating');
    const position = here ? null : await locate({ ask: true });
    form.setValue('lat', position?.lat ?? null);
    form.setValue('lng', position?.lng ?? null);
    setStatus(here || position ? null : 'unavailable');
  };

  return (
    <>
      <Row
        role="checkbox"
        aria-checked={here}
        title="I'm at this venue now"
        subtitle="Publishes where you are standing as the venue's position. Leave it off anywhere else, or for a club that has closed."
        end={here ? 'checkbox-marked' : 'checkbox-blank-outline'}
        endTone={here ? 'accent' : 'muted'}
        busy={status === 'locating'}
        onPress={toggle}
      />
      <FieldError
        message={
          status === 'unavailable' &&
          'Your location is not available. The venue can be saved without it.'
        }
      />
    </>
  );
};

export default VenueLocationToggle;
