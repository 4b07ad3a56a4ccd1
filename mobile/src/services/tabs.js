import { createMutex } from '../utils/mutex';

// A phone runs one copy of the app, so it has no other tabs to wait for or to tell.
export const createSharedMutex = createMutex;

export const otherTabs = null;
