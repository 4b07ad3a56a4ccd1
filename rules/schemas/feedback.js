import { object } from 'yup';

import * as fields from '../fields.js';
import { clientId, optional } from './common.js';

export const FEEDBACK_CATEGORIES = ['idea', 'bug', 'question', 'other'];

export const feedbackSchema = object({
  id: clientId,
  category: fields.oneOf(FEEDBACK_CATEGORIES, 'Choose a category.'),
  message: fields.paragraphs('Message', 10, 2000),
  player_id: fields.id('The id of the reported player must be a UUID.', optional),
  venue_id: fields.id('The id of the reported venue must be a UUID.', optional),
});
