/** A problem that the operator can put right. The command prints its message as one line. */
export class OperatorError extends Error {}

/** A refused connection to a name with several addresses has a code, but an empty message. */
export const reasonOf = error => error.message || error.code;
