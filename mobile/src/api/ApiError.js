// These refuse the moment, and not the request: no sign-in, or too many at once.
const PASSING = [401, 429];

/** A request that did not succeed. `status` is 0 when no answer came. */
export class ApiError extends Error {
  constructor({ status, code, message, field }) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }

  get unanswered() {
    return this.code === 'unanswered';
  }

  /** The sign-in that asked is over, so nobody is left to tell. */
  get signedOut() {
    return this.code === 'signed_out';
  }

  /** Our server judged the request, and would again. A proxy's refusal comes with no code. */
  get final() {
    return (
      Boolean(this.code) &&
      this.status >= 400 &&
      this.status < 500 &&
      !PASSING.includes(this.status)
    );
  }
}
