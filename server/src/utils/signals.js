/** Ctrl-C, a supervisor's stop, and a terminal that closes. */
export const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Closes once, however many signals come: under npm, Ctrl-C arrives twice. */
export const closeOnSignal = close => {
  let closing;
  for (const signal of SIGNALS) process.on(signal, () => (closing ??= close()));
};
