import { object } from 'yup';

import * as fields from '../fields.js';

export const blockSchema = object({ decline_pending: fields.flag('decline_pending') });
