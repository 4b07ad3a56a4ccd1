import { object } from 'yup';

import * as fields from '../fields.js';

export const FEEDBACK_CATEGORIES = ['idea', 'bug', 'question', 'other'];

export const feedbackSchema = object({
  category: fields.oneOf(FEEDBACK_CATEGORIES, 'Choose a category.'),
  message: fields.paragraphs('Message', 10, 2000),
});
