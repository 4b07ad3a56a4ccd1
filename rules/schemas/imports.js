import { object } from 'yup';

import * as fields from '../fields.js';
import { COLUMN_ROLES, DATE_ORDERS, MAX_IMPORT_COLUMNS } from '../imports.js';
import { clientId, optional } from './common.js';

const MAX_SPELLINGS = 20;

const areNames = names =>
  names.length <= MAX_SPELLINGS && names.every(name => typeof name === 'string');

const areRoles = roles =>
  roles.length <= MAX_IMPORT_COLUMNS && roles.every(role => !role || COLUMN_ROLES.includes(role));

const isVenueChoice = choice => {
  const [, id] = choice.split(':');
  return id === '' || fields.isId(id);
};

/** The query that goes with a file. */
export const importSchema = object({
  id: clientId,
  // A bare `dry_run` must never be taken for a real import.
  dry_run: fields.oneOf(['true', '1', 'false', '0'], 'dry_run must be true or false.', {
    ...optional,
    tidy: text => text.toLowerCase() || 'true',
  }),
  me: fields.field(
    me => !areNames([me].flat()) && `Give at most ${MAX_SPELLINGS} spellings of your name.`,
    optional,
  ),
  date_order: fields.oneOf(DATE_ORDERS, 'The date order must be dmy or mdy.', optional),
  columns: fields.field(
    list =>
      !(typeof list === 'string' && areRoles(list.split(','))) &&
      `List the columns in order, each empty or one of ${COLUMN_ROLES.join(', ')}.`,
    optional,
  ),
  venue_id: fields.id('Choose a venue from the list.', optional),
  venues: fields.field(
    list =>
      !(typeof list === 'string' && list.split(',').every(isVenueChoice)) &&
      'List the chosen venues as key:id, with commas between them.',
    optional,
  ),
});
