import { object } from 'yup';

import * as fields from '../fields.js';
import { VISIBILITIES } from '../players.js';
import { optional } from './common.js';

export const profileSchema = object({
  display_name: fields.personName('Display name'),
  country: fields.country,
  region: fields.placeName('Region', 1, 80, optional),
  home_venue_id: fields.id('Choose a home venue from the list.', optional),
  visibility: fields.oneOf(VISIBILITIES, 'Choose who can find you.', optional),
});

export const PROFILE_FIELDS = Object.keys(profileSchema.fields);
