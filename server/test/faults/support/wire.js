// Requests as raw parts, since fetch and JSON.stringify would tidy up what a bad one must keep.

import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { MAX_BODY_BYTES } from '../../../src/http/input.js';

export const HUNG_UP = 'hung up';

// Node takes 16 KB of path and headers together.
const MAX_PATH_LENGTH = 15_000;

const mapGiven = (fields, convert) =>
  fields &&
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, convert(value)]);

/** A good request's parts, with `query` and `body` as lists of `[name, text on the wire]`. */
export const partsOf = (route, { id, query, body, rawBody }, token) => {
  const [method, path] = route.split(' ');
  return {
    method,
    path,
    id,
    query: mapGiven(query, encodeURIComponent),
    body: mapGiven(body, value => JSON.stringify(value)),
    rawBody,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  };
};

const pathOf = ({ path, id, query }) =>
  path.replace(/:\w+|\*/, () => id) +
  (query ? `?${query.map(pair => pair.join('=')).join('&')}` : '');

const bodyOf = ({ body, rawBody }) =>
  rawBody ?? (body ? `{${body.map(([name, json]) => `"${name}":${json}`).join()}}` : '');

/** Resolves to `{ status, body }`, where the body is text. */
export const send = async (url, parts) => {
  const [path, body] = [pathOf(parts), Buffer.from(bodyOf(parts))];
  // The server may hang up on an oversized request while it is still being sent. That is an answer
  // too, but it would spoil the next request on a shared connection.
  const isOversized = path.length > MAX_PATH_LENGTH || body.length > MAX_BODY_BYTES;
  const outgoing = request(url, {
    method: parts.method,
    path,
    headers: {
      'content-type': 'application/json',
      'content-length': body.length,
      ...parts.headers,
    },
    ...(isOversized && { agent: false }),
  });
  outgoing.on('error', () => {});
  try {
    const [reply] = await once(outgoing.end(body), 'response');
    return { status: reply.statusCode, body: await text(reply) };
  } catch (error) {
    return { status: isOversized ? HUNG_UP : error.code, body: '' };
  }
};
