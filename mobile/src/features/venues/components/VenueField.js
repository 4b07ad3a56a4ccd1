import { useNavigation } from '@react-navigation/native';
import { useEffect, useId, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import PickerField from '../../../components/PickerField';
import { dropUnusedVenue } from '../../../data/sending/sendingThunks';
import { briefVenue, selectChosenVenue, venueChosen } from '../../../data/venues/venuesSlice';
import { venueLabel } from '../../../utils/matchText';
import VenueSheet from './VenueSheet';

/**
 * Chooses a venue, going by way of Add venue when it is not listed. Adding one starts from
 * `suggestion`, its `{ name, city }`.
 */
const VenueField = ({
  label,
  prompt = 'Choose a venue',
  venue,
  country,
  suggestion,
  error,
  onChange,
}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const field = useId();
  const chosen = useSelector(selectChosenVenue);
  const [open, setOpen] = useState(false);

  useEffect(() => {
    if (chosen?.field !== field) return;
    dispatch(venueChosen(null));
    onChange(chosen.venue);
  }, [dispatch, chosen, field, onChange]);

  // A venue that was added offline for this form is not published unless something was saved there.
  const shownIds = useRef(new Set()).current;
  useEffect(() => {
    if (venue) shownIds.add(venue.id);
  }, [shownIds, venue]);
  useEffect(
    () => () => shownIds.forEach(id => dispatch(dropUnusedVenue(id))),
    [dispatch, shownIds],
  );

  const pick = picked => {
    setOpen(false);
    onChange(briefVenue(picked));
  };
  const add = name => {
    setOpen(false);
    navigation.navigate('AddVenue', {
      field,
      ...suggestion,
      ...(name && { name }),
      ...(country && { country }),
    });
  };

  return (
    <>
      <PickerField
        icon="map-marker"
        label={label}
        value={venue && venueLabel(venue)}
        prompt={prompt}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <VenueSheet
          title="Venue"
          chosenId={venue?.id}
          onPick={pick}
          onAdd={add}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default VenueField;
