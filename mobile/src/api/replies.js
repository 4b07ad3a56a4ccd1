import { ApiError, unanswered } from './ApiError';

// How the server answers a write that has nothing to return.
const EMPTY_REPLIES = [202, 204];

// Wifi sign-in pages also answer 200, in HTML, plain text or JSON of their own.
const isExpected = ({ status, headers, data }, { method, expect, responseType }) => {
  if (status >= 300) return false;
  if (responseType === 'text') return /json|csv/.test(headers['content-type']);
  if (expect) return data?.[expect] !== undefined;
  return method === 'GET' ? Object(data) === data : EMPTY_REPLIES.includes(status);
};

// An export is asked for as text, so its refusal arrives unparsed.
const refusalIn = ({ data }) => {
  try {
    const { error } = typeof data === 'string' ? JSON.parse(data) : data;
    return typeof error.code === 'string' ? error : {};
  } catch {
    return {};
  }
};

/** Decides how a request ended: null if it is done, and otherwise its ApiError. */
export const errorOf = (response, options) => {
  if (!response) return unanswered();
  const { status } = response;
  if (status < 400) return isExpected(response, options) ? null : unanswered();
  const refusal = refusalIn(response);
  // Phones follow a redirect without the token, and the server then says that none came. Neither
  // that nor a proxy's own 401 says anything about the sign-in.
  const tokenUnseen = status === 401 && (!refusal.code || refusal.field === 'authorization');
  return tokenUnseen ? unanswered() : new ApiError({ ...refusal, status });
};
