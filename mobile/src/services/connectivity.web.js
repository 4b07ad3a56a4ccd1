// NetInfo follows only navigator.connection where that exists, which can miss a return to the
// network. These two events are what every browser fires.
const EVENTS = ['online', 'offline'];

export const watchConnectivity = listener => {
  const report = () => listener(navigator.onLine);
  EVENTS.forEach(event => window.addEventListener(event, report));
  queueMicrotask(report);
  return () => EVENTS.forEach(event => window.removeEventListener(event, report));
};
