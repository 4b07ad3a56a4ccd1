// What a request carries outside its body's fields, which the schemas in rules/ check.

import { isId } from '../../../rules/fields.js';
import { fold } from '../../../rules/text.js';
import { invalid, Refusal } from './refusal.js';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_SEARCH_LENGTH = 200;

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

/** The folded `q`, or null without one. Only letters and digits remain, so no LIKE wildcards. */
export const searchKey = ({ q = '' }) => {
  if (typeof q !== 'string' || q.length > MAX_SEARCH_LENGTH) {
    throw invalid('q', `Search for one text of at most ${MAX_SEARCH_LENGTH} characters.`);
  }
  return q.trim() === '' ? null : fold(q);
};
