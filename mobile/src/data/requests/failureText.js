export const SAVE_FAILED = "Couldn't save — try again";
export const NO_ANSWER = 'No answer came. This may have gone through.';
export const WENT_THROUGH = 'That went through after all.';

export const SAFE_TO_REPEAT = 'The server has not confirmed this. Sending it again is safe.';

/** Refusals that need no toast, and the field beside which they speak for themselves. */
export const OWN_MESSAGE_AT = {
  wrong_credentials: 'password',
  email_taken: 'email',
  bad_code: 'code',
};

// Trying again cannot help with these, so the toast gives the reason.
const LASTING = [
  'already_approved',
  'changed_meanwhile',
  'frozen',
  'id_taken',
  'not_found',
  'opponent_unavailable',
  'possible_duplicate',
  'rate_limited',
  'stale_version',
  'too_large',
  'too_many_unanswered',
];

/**
 * The toast for a change that did not succeed. Trying again does help once a field is `fixable`,
 * and does not once the match has `movedOn`.
 */
export const failureText = (error, { fixable, movedOn } = {}) => {
  if (error.replyLost && !error.seenWithout) return NO_ANSWER;
  const lasting = LASTING.includes(error.code) || (error.code === 'wrong_status' && movedOn);
  return lasting && !fixable ? error.message : SAVE_FAILED;
};
