import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { ApiError } from '../../api/ApiError';
import { reportCrash } from '../../services/crashReports';
import { toastShown } from '../toasts/toastsSlice';

export const SAVE_FAILED = "Couldn't save — try again";

/** Refusals that speak for themselves, and the field beside which they do. */
const OWN_MESSAGE_AT = { wrong_credentials: 'password', email_taken: 'email', bad_code: 'code' };

const showInForm = (form, error) => {
  const field = OWN_MESSAGE_AT[error.code] ?? error.field;
  const known = field === 'score' || field in form.getValues();
  form.setError(known ? field : 'root', { message: error.message });
};

/**
 * Runs one change at a time, so a double tap does nothing twice, and reports its failure.
 * `saving` is the name given to the running change, for its button's spinner.
 */
export const useSaving = ({ form, failure = SAVE_FAILED } = {}) => {
  const dispatch = useDispatch();
  const running = useRef(false);
  const [saving, setSaving] = useState(null);

  const report = error => {
    if (!(error instanceof ApiError)) reportCrash(error);
    else if (error.signedOut) return;
    else if (error.code === 'stale_version') return dispatch(toastShown(error.message));
    else if (form && error.status < 500 && error.code) showInForm(form, error);
    if (!OWN_MESSAGE_AT[error.code]) dispatch(toastShown(failure));
  };

  const save = async (change, name = 'save') => {
    if (running.current) return;
    running.current = true;
    setSaving(name);
    try {
      await change();
    } catch (error) {
      report(error);
    } finally {
      running.current = false;
      setSaving(null);
    }
  };

  return { save, saving };
};
