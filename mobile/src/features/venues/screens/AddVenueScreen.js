import { useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { v4 as uuid } from 'uuid';

import { venueSchema } from '../../../../../rules/schemas/venues';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { selectItem } from '../../../data/outbox/outboxSlice';
import { useSaving } from '../../../data/requests/useSaving';
import { saveVenue } from '../../../data/sending/sendingThunks';
import { selectProfile } from '../../../data/session/sessionSlice';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { briefVenue, venueChosen } from '../../../data/venues/venuesSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import SimilarVenuesSheet from '../components/SimilarVenuesSheet';
import VenueForm from '../components/VenueForm';
import { useVenuePosition } from '../useVenuePosition';
import { findSimilarVenues } from '../venueThunks';

const AddVenueScreen = ({ route: { params: { field, name = '', city = '', country } = {} } }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const profile = useSelector(selectProfile);
  const [id] = useState(uuid);
  const form = useSchemaForm(venueSchema, {
    id,
    name,
    city,
    country: country ?? profile?.country,
    lat: null,
    lng: null,
  });
  const position = useVenuePosition(form);
  const { save, saving } = useSaving({ form });
  const { leave, confirmSheet } = useLeaveGuard(form.formState.isDirty);
  const [warning, setWarning] = useState(null);
  const tried = useRef(false);

  const finish = venue => {
    if (field) dispatch(venueChosen({ field, venue: briefVenue(venue) }));
    leave();
  };
  const add = async venue => {
    const revised = tried.current;
    tried.current = true;
    await dispatch(saveVenue({ ...venue, forMatch: Boolean(field), revised })).unwrap();
    const outcome = selectItem(store.getState(), id)
      ? 'is saved on this phone, and will sync when the server answers'
      : 'was added';
    if (!field) dispatch(toastShown(`${venue.name} ${outcome}.`));
    finish(venue);
  };
  const submit = form.handleSubmit(() =>
    save(async () => {
      if (!(await position.settled())) return;
      const venue = venueSchema.cast(form.getValues());
      const similar = await dispatch(findSimilarVenues(venue)).unwrap();
      if (similar.length > 0) setWarning({ venue, similar });
      else await add(venue);
    }),
  );

  return (
    <VenueForm
      title="Add venue"
      sentence="Every player will be able to find this venue."
      form={form}
      position={position}
      saving={saving}
      onSave={submit}
    >
      {warning && (
        <SimilarVenuesSheet
          venues={warning.similar}
          onUse={finish}
          onSaveAnyway={() => save(() => add(warning.venue))}
          onClose={() => setWarning(null)}
        />
      )}
      {confirmSheet}
    </VenueForm>
  );
};

export default AddVenueScreen;
