/**
 * Runs a write whose effect shows in the store. If its outcome is unknown, `refresh` reads from the
 * server, and a truthy `selectDone(state)` stands in for the reply. Failing that, the error carries
 * the selector on to `useSaving`, which keeps watch, and says whether the server was `seenWithout`
 * the change.
 */
export const findOut = async ({ getState }, write, { refresh, selectDone }) => {
  try {
    return await write();
  } catch (error) {
    if (!error.unknown) throw error;
    // With no signal, asking would only double the wait.
    const [read] = error.unanswered ? [] : await Promise.allSettled([refresh()]);
    const done = selectDone(getState());
    if (done) return done;
    throw Object.assign(error, { selectDone, seenWithout: read?.status === 'fulfilled' });
  }
};
