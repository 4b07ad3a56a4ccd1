import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { useReportFormStatus } from '../../utils/formStatus';
import { selectHistory } from '../history/historySlice';
import { toastShown } from '../toasts/toastsSlice';
import { failureText, OWN_MESSAGE_AT, SAFE_TO_REPEAT, WENT_THROUGH } from './failureText';
import { reportBug } from './reportBug';

/** Returns whether the error belongs to one field. */
const showInForm = (form, error) => {
  if (error.unknown) form.setError('root', { message: SAFE_TO_REPEAT });
  if (!error.refused) return false;
  const field = OWN_MESSAGE_AT[error.code] ?? error.field;
  const known = field === 'score' || field in form.getValues();
  form.setError(known ? field : 'root', { message: error.message });
  return known;
};

/**
 * Runs one change at a time and says truly how it ended. Its `form` is locked meanwhile.
 * `saving` is the name given to the running change, for its button's spinner, and `unknown` says
 * that an earlier one may have gone through. If the feed then shows that it did, `onWentThrough` is
 * called. `failure` replaces the toast, for work that saves nothing.
 */
export const useSaving = ({ form, failure, onWentThrough } = {}) => {
  const dispatch = useDispatch();
  const store = useStore();
  const running = useRef(false);
  const [saving, setSaving] = useState(null);
  const [unsettled, setUnsettled] = useState(null);
  useReportFormStatus('saving', Boolean(form && saving));
  useReportFormStatus('unknown', Boolean(form && unsettled));

  const wentThrough = useSelector(state => Boolean(unsettled?.selectDone?.(state)));
  useEffect(() => {
    if (!wentThrough || saving) return;
    setUnsettled(null);
    form?.clearErrors('root');
    dispatch(toastShown(WENT_THROUGH));
    onWentThrough?.();
  }, [dispatch, form, onWentThrough, saving, wentThrough]);

  const report = (error, movedOn) => {
    reportBug(error);
    if (error.abandoned) return;
    if (error.unknown) setUnsettled(error);
    const fixable = form && showInForm(form, error);
    if (form && OWN_MESSAGE_AT[error.code]) return;
    dispatch(toastShown(failure ?? failureText(error, { fixable, movedOn })));
  };

  const save = async (change, name = 'save') => {
    if (running.current) return;
    running.current = true;
    setSaving(name);
    const history = selectHistory(store.getState());
    try {
      await change();
      setUnsettled(null);
    } catch (error) {
      report(error, selectHistory(store.getState()) !== history);
    } finally {
      running.current = false;
      setSaving(null);
    }
  };

  return { save, saving, unknown: Boolean(unsettled) };
};
