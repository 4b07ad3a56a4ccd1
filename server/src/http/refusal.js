const REFUSALS = {
  unreadable: [400, 'The request could not be read.'],
  unauthorized: [401, 'Sign in to continue.'],
  account_deleted: [401, 'This account has been deleted.'],
  server_restored: [401, 'The server was restored from a backup. Sign in again.'],
  wrong_credentials: [401, 'The e-mail or the password is wrong.'],
  wrong_role: [403, 'Only the other player can do that.'],
  not_found: [404, 'That is no longer available.'],
  email_taken: [409, 'There is already an account with this e-mail.'],
  frozen: [409, 'The other player has deleted their account, so this match cannot change.'],
  id_taken: [409, 'That was deleted, or its id is already in use.'],
  no_profile: [409, 'Set up your profile first.'],
  possible_duplicate: [409, 'A match between you on that day is already validated.'],
  stale_version: [409, 'This match has changed since you opened it.'],
  sync_reset: [409, 'Your matches need to be loaded again.'],
  wrong_status: [409, 'That can no longer be done with this match.'],
  too_large: [413, 'The request is too large.'],
  bad_code: [422, 'That code is wrong or has expired.'],
  invalid: [422, 'That value is not allowed.'],
  opponent_unavailable: [422, 'This player is not available as an opponent.'],
  too_many_unanswered: [
    422,
    'This player has 1,000 of your results to answer. Send more once they have answered some.',
  ],
  rate_limited: [429, 'Too many tries. Wait a while, then try again.'],
  server_error: [500, 'Something went wrong. Try again.'],
};

/** The answer "no", by its code. Thrown inside a transaction, it also undoes that. */
export class Refusal extends Error {
  constructor(code, { message, status, field, details, retryAfter } = {}) {
    super(message ?? REFUSALS[code][1]);
    Object.assign(this, { code, status: status ?? REFUSALS[code][0], field, details, retryAfter });
  }
}

/** `details` holds the choices where the refusal is a question. */
export const invalid = (field, message, details) =>
  new Refusal('invalid', { field, message, details });

/** For `catch`: answers one kind of refusal with `instead()`, and lets every other error pass. */
export const whenRefused = (code, instead) => error => {
  if (error instanceof Refusal && error.code === code) return instead();
  throw error;
};
