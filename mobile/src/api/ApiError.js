// These refuse the moment, and not the request: no sign-in, or too many at once.
const PASSING = [401, 429];

const GATEWAY_TIMEOUT = 504;

/**
 * A request that is not known to be done. Either it was `refused`, or its outcome is `unknown`, or
 * the app itself has `abandoned` it. `status` is 0 when no answer came.
 */
export class ApiError extends Error {
  constructor({ status, code, message = 'The server had a problem.', field, details }) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
    this.details = details;
  }

  /** Our server said no, and changed nothing. What a proxy says in its place has no code. */
  get refused() {
    return Boolean(this.code) && this.status >= 400 && this.status < 500;
  }

  /** Refused, and would be again. */
  get final() {
    return this.refused && !PASSING.includes(this.status);
  }

  /** The server may have done it. */
  get unknown() {
    return !this.refused && !this.abandoned;
  }

  /** Nothing came back, or something that stands in the way did, such as a wifi sign-in page. */
  get unanswered() {
    return this.code === 'unanswered';
  }

  /** Nobody reported a fault. The server's reply, if there was one, went missing. */
  get replyLost() {
    return this.unanswered || this.status === GATEWAY_TIMEOUT;
  }

  /** The sign-in that asked is over. */
  get signedOut() {
    return this.code === 'signed_out';
  }

  /** Nobody is left to tell. */
  get abandoned() {
    return this.signedOut || this.code === 'cancelled';
  }
}

const withoutAnswer = (code, message) => () => new ApiError({ status: 0, code, message });

export const unanswered = withoutAnswer('unanswered', 'The server cannot be reached.');
export const signedOut = withoutAnswer('signed_out', 'Signed out.');
export const cancelled = withoutAnswer('cancelled', 'Cancelled.');
