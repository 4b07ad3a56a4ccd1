// What a request carries outside its body's fields, which the schemas in rules/ check.

import { isId } from '../../../rules/fields.js';
import { Refusal } from './refusal.js';

export const MAX_BODY_BYTES = 64 * 1024;

/** Reads every body as JSON, and none as no body: clients label an empty POST in many ways. */
export const acceptJsonBodies = app => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
};

/** The `:id` of the path. Nothing has an id that is not a UUID. */
export const pathId = request => {
  const id = request.params.id.toLowerCase();
  if (!isId(id)) throw new Refusal('not_found');
  return id;
};
