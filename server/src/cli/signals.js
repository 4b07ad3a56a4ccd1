const SIGNALS = ['SIGINT', 'SIGTERM'];

/** Closes once, however many signals come: under npm, Ctrl-C arrives twice. */
export const closeOnSignal = close => {
  let closing;
  for (const signal of SIGNALS) process.on(signal, () => (closing ??= close()));
};
