/** A problem that the operator can put right. The command prints its message as one line. */
export class OperatorError extends Error {}

/** A refused connection to a name with several addresses has a code, but an empty message. */
export const reasonOf = error => error.message || error.code;

/** For `catch`: says which job failed and why, unless the error already speaks to the operator. */
export const explain = job => error => {
  throw error instanceof OperatorError ? error : new OperatorError(`${job}: ${reasonOf(error)}`);
};
