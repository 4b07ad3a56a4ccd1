import { isRejectedWithValue } from '@reduxjs/toolkit';

import { ApiError } from '../../api/ApiError';
import { reportCrash } from '../../services/crashReports';

let lastReported;

/** Reports whatever is not a failed request, and only once as it rises from thunk to thunk. */
export const reportBug = error => {
  if (error instanceof ApiError || error === lastReported) return;
  lastReported = error;
  reportCrash(error);
};

/** Store middleware: a bug in a thunk is reported even when nobody waits for that thunk. */
export const reportThunkBugs = () => next => action => {
  if (isRejectedWithValue(action)) reportBug(action.payload);
  return next(action);
};
