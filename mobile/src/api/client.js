import axios from 'axios';

import { noteFailedRequest } from '../services/crashReports';
import { cancelled, signedOut } from './ApiError';
import { errorOf } from './replies';

const TIMEOUT_MS = 15000;
const SHORTEST_REPEAT_MS = 2000;

/** Runs `job` with a signal that follows all of these. React Native has no `AbortSignal.any`. */
const withAnySignal = async (signals, job) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  signals.forEach(signal => (signal.aborted ? abort() : signal.addEventListener('abort', abort)));
  try {
    return await job(controller.signal);
  } finally {
    signals.forEach(signal => signal.removeEventListener('abort', abort));
  }
};

const sessionOf = token => ({ token, requests: new AbortController() });

/**
 * Speaks HTTP for one sign-in at a time. It is told its token, and knows nothing of the store.
 * A call takes axios's options, such as `timeout`, `signal` and `headers`, and these:
 * - `expect`: a key without which the reply is somebody else's; a write that returns data needs it;
 * - `quiet`: a proxy may cut this long request, so an unknown outcome does not mean offline;
 * - `once`: a write that is not repeated when its reply is lost;
 * - `token`: sent in place of the sign-in's, on a request that neither ends with it nor ends it.
 */
export const createClient = ({ baseURL, onReachable, onUnauthorized }) => {
  const http = axios.create({ baseURL, validateStatus: null });
  let session = sessionOf(null);

  const attempt = async ({ token, requests }, { signal, headers, ...config }) => {
    const response = await withAnySignal([requests.signal, signal].filter(Boolean), either =>
      http.request({
        ...config,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        signal: either,
      }),
    ).catch(error => {
      if (!axios.isAxiosError(error)) throw error;
    });
    if (requests.signal.aborted) throw signedOut();
    if (signal?.aborted) throw cancelled();

    return { error: errorOf(response, config), data: response?.data };
  };

  const request = async (method, url, { quiet, once, token, timeout = TIMEOUT_MS, ...rest }) => {
    const sender = token ? sessionOf(token) : session;
    const deadline = Date.now() + timeout;
    const send = within => attempt(sender, { method, url, timeout: within, ...rest });

    let { error, data } = await send(timeout);
    // The server answers a repeated write as it did the first, which is the quickest way to know.
    const timeLeft = deadline - Date.now();
    if (error?.replyLost && method !== 'GET' && !once && timeLeft >= SHORTEST_REPEAT_MS) {
      const repeat = await send(timeLeft);
      // A fault or a rate limit this time says nothing about the first.
      const settles = !repeat.error || repeat.error.final || repeat.error.status === 401;
      if (settles) ({ error, data } = repeat);
    }

    if (quiet && error?.unknown) throw error;
    onReachable(!error?.unanswered);
    if (!error) return data;

    noteFailedRequest({ method, path: url, status: error.status || undefined });
    if (error.status === 401 && sender.token && !token) {
      onUnauthorized(error.code);
      throw signedOut();
    }
    throw error;
  };

  return {
    /** Requests of the sign-in before are cut off, so a late reply never reaches the next one. */
    setToken: token => {
      session.requests.abort();
      session = sessionOf(token);
    },
    get: (path, params, options) => request('GET', path, { params, ...options }),
    post: (path, data = {}, options) => request('POST', path, { data, ...options }),
    put: (path, data = {}, options) => request('PUT', path, { data, ...options }),
    patch: (path, data, options) => request('PATCH', path, { data, ...options }),
    delete: (path, options) => request('DELETE', path, { ...options }),
  };
};
