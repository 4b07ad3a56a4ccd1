import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v7 as newId } from 'uuid';

import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from '../../../../rules/imports';
import { pickFile } from '../../services/filePicker';
import { previewFile } from './importThunks';

const NOT_OPENED = 'It could not be opened. Save a copy on this device, and choose that.';

const outcomeOf = error => {
  if (error.details)
    return { question: { field: error.field, message: error.message, ...error.details } };
  return { failure: error.message, canRetry: !error.final };
};

/**
 * A file on its way to a preview, which stores nothing. Beside the `file` and the `answers` so far,
 * the result holds one of: `isReading`, the server's `question`, a `failure` or the `preview`.
 */
export const useFileReading = () => {
  const dispatch = useDispatch();
  const [state, setState] = useState({});
  const latest = useRef(null);

  const show = next => {
    latest.current = next;
    setState(next);
  };

  const read = async (file, answers) => {
    const reading = { file, answers, isReading: true };
    show(reading);
    const outcome = await dispatch(previewFile({ file, answers }))
      .unwrap()
      .then(preview => ({ preview }), outcomeOf);
    if (latest.current === reading) show({ file, answers, ...outcome });
  };

  const choose = async onChosen => {
    const file = await pickFile(MAX_IMPORT_BYTES).catch(() => show({ failure: NOT_OPENED }));
    if (!file) return;
    onChosen();
    if (file.bytes) await read({ ...file, id: newId() }, {});
    else show({ file, failure: FILE_TOO_LARGE });
  };

  return {
    ...state,
    choose,
    answer: answers => read(state.file, { ...state.answers, ...answers }),
    clear: () => show({}),
  };
};
