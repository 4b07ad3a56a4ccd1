import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';

import { venueSchema } from '../../../../../rules/schemas/venues';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import CountryField from '../../../components/CountryField';
import FormText from '../../../components/FormText';
import Screen from '../../../components/Screen';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { useSaving } from '../../../data/requests/useSaving';
import { saveVenue } from '../../../data/sending/sendingThunks';
import { selectProfile } from '../../../data/session/sessionSlice';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { briefVenue, findSimilarVenues, venueChosen } from '../../../data/venues/venuesSlice';
import { venueLabel } from '../../../utils/matchText';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import VenueLocationToggle from '../components/VenueLocationToggle';

const SIMILAR_SHOWN = 3;

const AddVenueScreen = ({ route: { params: { field, name = '', country } = {} } }) => {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const form = useSchemaForm(venueSchema, {
    name,
    city: '',
    country: country ?? profile?.country,
    lat: null,
    lng: null,
  });
  const { save, saving } = useSaving({ form });
  const { leave, confirmSheet } = useLeaveGuard(form.formState.isDirty);
  const [warning, setWarning] = useState(null);

  const finish = venue => {
    if (field) dispatch(venueChosen({ field, venue: briefVenue(venue) }));
    leave();
  };
  const add = async values => {
    // A retry that finds the first attempt was stored after all is warned of it as a similar venue.
    const venue = { ...values, id: uuid() };
    await dispatch(saveVenue(venue)).unwrap();
    if (!field) dispatch(toastShown(`${venue.name} was added.`));
    finish(venue);
  };
  const submit = form.handleSubmit(values =>
    save(async () => {
      const similar = await dispatch(findSimilarVenues(values)).unwrap();
      if (similar.length > 0) setWarning({ values, similar: similar.slice(0, SIMILAR_SHOWN) });
      else await add(values);
    }),
  );

  return (
    <Screen
      typed
      title="Add venue"
      actionBar={
        <ActionBar
          sentence="Every player will be able to find this venue."
          error={form.formState.errors.root?.message}
        >
          <Button label="Save venue" busy={Boolean(saving)} onPress={submit} />
        </ActionBar>
      }
    >
      <FormText
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormText form={form} name="city" label="City" autoCapitalize="words" autoComplete="off" />
      <CountryField form={form} />
      <VenueLocationToggle form={form} />
      {warning && (
        <ConfirmSheet
          title="A similar venue is already listed"
          message={`${warning.similar.map(venueLabel).join('; ')}. Add yours only if it is another place.`}
          answers={[
            { label: 'Use the listed venue', onPress: () => finish(warning.similar[0]) },
            {
              label: 'Save anyway',
              kind: 'outline',
              onPress: () => save(() => add(warning.values)),
            },
          ]}
          onClose={() => setWarning(null)}
        />
      )}
      {confirmSheet}
    </Screen>
  );
};

export default AddVenueScreen;
