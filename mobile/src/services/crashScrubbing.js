// A report is rebuilt from the fields named here, so whatever else the SDK gathers stays behind.

export const FAILED_REQUEST = 'failed-request';

const ERROR_CLASS = /^[A-Za-z]*Error$/;
const CODE_FILE = /\/([\w.-]+\.(?:js|jsbundle|bundle))\b/;
const FUNCTION_NAME = /^[\w$.<>]+$/;

/** '/matches/4f1c…/approve?x=1' → '/matches/:id/approve'. Routes are made of lower-case words. */
export const routeOf = path =>
  path
    .replace(/[?#].*/s, '')
    .split('/')
    .map(segment => (/^[a-z]*$/.test(segment) ? segment : ':id'))
    .join('/');

// A stack begins with the message, whose lines the SDK's parser can mistake for frames.
const isCodePosition = ({ filename, lineno, colno }) =>
  CODE_FILE.test(filename) && Number.isInteger(lineno) && Number.isInteger(colno);

const scrubFrame = frame => ({
  filename: `app:///${frame.filename.match(CODE_FILE)[1]}`,
  function: FUNCTION_NAME.test(frame.function) ? frame.function : '?',
  lineno: frame.lineno,
  colno: frame.colno,
  in_app: frame.in_app,
});

// No message is sent, since any of them can quote a name, an id or a score.
const scrubException = ({ type, mechanism, stacktrace }) => ({
  type: ERROR_CLASS.test(type) ? type : 'Error',
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: (stacktrace?.frames ?? []).filter(isCodePosition).map(scrubFrame) },
});

export const scrubEvent = event => ({
  event_id: event.event_id,
  timestamp: event.timestamp,
  // Sentry applies source maps only to this platform's reports.
  platform: 'javascript',
  level: event.level,
  release: event.release,
  environment: event.environment,
  contexts: { os: event.contexts?.os },
  exception: { values: event.exception?.values.map(scrubException) },
  breadcrumbs: event.breadcrumbs?.filter(({ category }) => category === FAILED_REQUEST),
});
