import axios from 'axios';

import { noteFailedRequest } from '../services/crashReports';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 15000;

const signedOut = () => new ApiError({ status: 0, code: 'signed_out', message: 'Signed out.' });

const unanswered = () =>
  new ApiError({ status: 0, code: 'unanswered', message: 'The server cannot be reached.' });

// A wifi sign-in page also answers 200, and must not pass for a saved match.
const isWebPage = ({ status, headers }) => status < 400 && /html/.test(headers['content-type']);

// An export is asked for as text, so its refusal arrives unparsed.
const refusalIn = ({ data, headers }) =>
  (typeof data === 'string' && /json/.test(headers['content-type']) ? JSON.parse(data) : data)
    ?.error;

/** Speaks HTTP for one sign-in at a time. It is told its token, and knows nothing of the store. */
export const createClient = ({ baseURL, onReachable, onUnauthorized }) => {
  const http = axios.create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null });
  let session = { token: null, requests: new AbortController() };

  const request = async (method, path, options) => {
    const { token, requests } = session;
    const response = await http
      .request({
        method,
        url: path,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: requests.signal,
        ...options,
      })
      .catch(error => {
        if (!axios.isAxiosError(error)) throw error;
      });
    if (requests.signal.aborted) throw signedOut();

    const answered = Boolean(response) && !isWebPage(response);
    onReachable(answered);
    if (answered && response.status < 400) return response.data;

    noteFailedRequest({ method, path, status: response?.status });
    if (!answered) throw unanswered();
    const refusal = refusalIn(response);
    if (response.status === 401 && token) {
      onUnauthorized(refusal?.code);
      throw signedOut();
    }
    throw new ApiError({ ...refusal, status: response.status });
  };

  return {
    /** Requests of the sign-in before are cut off, so a late reply never reaches the next one. */
    setToken: token => {
      session.requests.abort();
      session = { token, requests: new AbortController() };
    },
    get: (path, params, options) => request('GET', path, { params, ...options }),
    post: (path, data = {}, options) => request('POST', path, { data, ...options }),
    put: (path, data = {}) => request('PUT', path, { data }),
    patch: (path, data) => request('PATCH', path, { data }),
    delete: path => request('DELETE', path),
  };
};
