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

  /** The server judged the request, and would judge it the same way again. */
  get final() {
    return this.status >= 400 && this.status < 500 && ![408, 429].includes(this.status);
  }
}
