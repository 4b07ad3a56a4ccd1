import { useMemo, useState } from 'react';

import { NO_VENUE } from '../../../../../rules/venues';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { venueLabel } from '../../../utils/matchText';
import { formatNumber, joinDetails, matchCount } from '../../../utils/words';
import VenueField from '../../venues/components/VenueField';
import { summarise, venueFor } from '../summary';

const PAGE = 20;

const Choice = ({ otherwise, ...field }) => (
  <>
    <VenueField {...field} />
    {field.venue && <Button kind="link" label={otherwise} onPress={() => field.onChange(null)} />}
  </>
);

/** The file's venues, those that are not in the shared list first. */
const VenueChoices = ({ preview, choices, onChange, onDone }) => {
  const { places, withoutVenue } = useMemo(() => summarise(preview), [preview]);
  const [limit, setLimit] = useState(PAGE);

  const actionBar = (
    <ActionBar>
      <Button label="Back to the preview" onPress={onDone} />
    </ActionBar>
  );

  return (
    <Screen title="Venues in the file" actionBar={actionBar}>
      {withoutVenue > 0 && (
        <Choice
          label={`${matchCount(withoutVenue)} with no venue`}
          prompt={NO_VENUE.name}
          venue={choices.fallback}
          otherwise="Leave the venue unrecorded"
          onChange={fallback => onChange({ ...choices, fallback })}
        />
      )}
      {places.length > 0 && (
        <Text kind="detail" tone="muted">
          Tap a venue to pick it from the shared list, or to add it there. One that is kept as
          written shows only on your matches.
        </Text>
      )}
      {places.slice(0, limit).map(place => (
        <Choice
          key={place.key}
          label={joinDetails(venueLabel(place), matchCount(place.matches))}
          prompt="Kept as written"
          suggestion={{ name: place.name, city: place.city }}
          country={place.country}
          venue={venueFor(place, choices)}
          otherwise={`Keep “${place.name}” as written`}
          onChange={venue =>
            onChange({ ...choices, venues: { ...choices.venues, [place.key]: venue } })
          }
        />
      ))}
      {places.length > limit && (
        <Button
          kind="outline"
          label={`Show more (${formatNumber(places.length - limit)} left)`}
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
    </Screen>
  );
};

export default VenueChoices;
