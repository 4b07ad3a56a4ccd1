/** A phone gets its releases from its app store, so the listener is never called. */
export const watchReleases = () => () => {};
