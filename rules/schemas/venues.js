import { object } from 'yup';

import * as fields from '../fields.js';
import { across, clientId, isGiven, optional } from './common.js';

export const positionSchema = object({
  lat: fields.coordinate('Latitude', 90),
  lng: fields.coordinate('Longitude', 180),
}).test(across('lat', 'Give both coordinates or neither.', v => isGiven(v.lat) === isGiven(v.lng)));

export const venueDetailsSchema = positionSchema.shape({
  name: fields.placeName('Name', 3, 80),
  city: fields.placeName('City', 1, 80),
  country: fields.country,
});

export const venueSchema = venueDetailsSchema.shape({
  id: clientId,
  dry_run: fields.flag('dry_run'),
});

/** A venue that a phone resends after a restore. An imported one may have no more than a name. */
export const unlistedVenueSchema = object({
  id: fields.id('The id must be a UUID.'),
  name: fields.placeName('Name', 1, 80),
  city: fields.placeName('City', 1, 80, optional),
  country: fields.field(
    code => !(typeof code === 'string' && /^[A-Z]{2}$/.test(code)) && 'Choose a country.',
    optional,
  ),
});
