// A phone holds the whole app, and only puts off running the later part until a screen needs it.
/* global require */

/** The exports of laterPart.js. */
export const useLaterPart = () => require('./laterPart');

export const preloadLaterPart = async () => {};
