import { mixed, object } from 'yup';

import * as fields from '../fields.js';
import { isGiven, optional } from './common.js';

const isMoment = value =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(value);

export const readSchema = object({
  match_id: fields.id('The match must be given by its id.', optional),
  until: mixed()
    .nullable()
    .test('until', "Give an alert's created_at.", value => !isGiven(value) || isMoment(value)),
});
