import * as fields from '../fields.js';

export const optional = { optional: true };
export const isGiven = value => value !== undefined && value !== null;

/** A rule over several fields, reported at one of them. */
export const across = (path, message, holds) => ({
  name: path,
  test: (values, { createError }) => holds(values) || createError({ path, message }),
});

export const clientId = fields.id('The id must be a UUID.', optional);
