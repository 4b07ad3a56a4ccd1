import { createClient } from './client';
import * as resources from './resources';

/** Every call that the app makes, by resource. */
export const createApi = options => {
  const client = createClient(options);
  const calls = Object.entries(resources).map(([name, resource]) => [name, resource(client)]);
  return { setToken: client.setToken, ...Object.fromEntries(calls) };
};
