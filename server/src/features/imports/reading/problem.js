const MAX_QUOTED = 40;

/** Thrown to give up on one row. It is no Error, since 20,000 stack traces would be slow. */
export class Problem {
  constructor(message) {
    this.message = message;
  }
}

/** What `read` returns, or the Problem that it throws. */
export const attempt = read => {
  try {
    return read();
  } catch (error) {
    if (error instanceof Problem) return error;
    throw error;
  }
};

export const shortened = text =>
  text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED).toWellFormed()}…` : text;

/** A cell's text as a message shows it. */
export const quoted = text => `"${shortened(text)}"`;
