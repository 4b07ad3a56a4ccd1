// A phone ends an app's timers along with the app, and Jest does not. The charts leave one running,
// which would fire into a torn-down environment and crash the worker.
const { setTimeout: realSetTimeout, clearTimeout: realClearTimeout } = global;
const started = new Set();

export const trackTimers = () => {
  global.setTimeout = (...args) => {
    const timer = realSetTimeout(...args);
    started.add(timer);
    return timer;
  };
};

export const stopTimers = () => started.forEach(timer => realClearTimeout(timer));
