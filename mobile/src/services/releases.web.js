const CHECK_EVERY_MS = 30 * 60 * 1000;
const RETRY_RESTART_MS = 1000;

// A sheet, or anything typed, would not survive a reload.
const isInUse = () =>
  Boolean(document.querySelector('[role=dialog]')) ||
  [...document.querySelectorAll('input')].some(({ value }) => value);

/** Reloads, if that would bring another release and lose nothing. Rejects with no signal. */
export const leaveReplacedRelease = async () => {
  const response = await fetch('/app/');
  const ownScript = document.querySelector('script[type=module]').getAttribute('src');
  const isReplaced = response.ok && !(await response.text()).includes(ownScript);
  if (isReplaced && !isInUse()) window.location.reload();
};

/**
 * Keeps the app's files for opening offline, and looks for new releases. Once one has been
 * fetched, the page reloads at the first moment at which `mayRestart()`. Returns a way to stop.
 */
export const watchReleases = mayRestart => {
  const { serviceWorker } = navigator;
  // Browsers offer none over plain HTTP, or in some private windows.
  if (!serviceWorker) return () => {};

  const watching = new AbortController();
  const { signal } = watching;
  let isControlled = Boolean(serviceWorker.controller);
  let restarting;

  const check = () =>
    serviceWorker
      .register('/app/sw.js', { scope: '/app' })
      .then(registration => registration.update())
      // With no signal, the next check will do.
      .catch(() => {});

  const restartWhenSafe = () => {
    if (!isInUse() && mayRestart()) window.location.reload();
  };

  const onNewWorker = () => {
    // The first worker holds the release that is already running.
    if (isControlled) restarting ??= setInterval(restartWhenSafe, RETRY_RESTART_MS);
    isControlled = true;
  };

  serviceWorker.addEventListener('controllerchange', onNewWorker, { signal });
  document.addEventListener('visibilitychange', () => document.hidden || check(), { signal });
  window.addEventListener('online', check, { signal });
  const checking = setInterval(check, CHECK_EVERY_MS);
  check();

  return () => {
    watching.abort();
    [checking, restarting].forEach(timer => clearInterval(timer));
  };
};
