import { useDispatch } from 'react-redux';

import { changedFields } from '../../../../../rules/matches';
import { venueDetailsSchema } from '../../../../../rules/schemas/venues';
import { VENUE_DETAILS } from '../../../../../rules/venues';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { useSaving } from '../../../data/requests/useSaving';
import { toastShown } from '../../../data/toasts/toastsSlice';
import { useSchemaForm } from '../../../utils/useSchemaForm';
import { useVenuePosition } from '../useVenuePosition';
import { correctVenue } from '../venueThunks';
import VenueForm from './VenueForm';

const VenueCorrection = ({ title, venue }) => {
  const dispatch = useDispatch();
  const form = useSchemaForm(venueDetailsSchema, venue);
  const position = useVenuePosition(form);
  const { save, saving, unknown } = useSaving({ form });
  const { leave, confirmSheet } = useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(() =>
    save(async () => {
      if (!(await position.settled())) return;
      const values = venueDetailsSchema.cast(form.getValues());
      // If an earlier try may have arrived, a value that was put back is a change too.
      const fields = unknown ? VENUE_DETAILS : changedFields(venue, values, VENUE_DETAILS);
      const changes = Object.fromEntries(fields.map(field => [field, values[field]]));
      await dispatch(correctVenue({ id: venue.id, changes })).unwrap();
      dispatch(toastShown(`${values.name} was saved.`));
      leave();
    }),
  );

  return (
    <VenueForm
      title={title}
      sentence="This changes the venue for every player, on past matches too."
      form={form}
      position={position}
      saving={saving}
      onSave={submit}
    >
      {confirmSheet}
    </VenueForm>
  );
};

export default VenueCorrection;
