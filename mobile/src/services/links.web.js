export const LINKING = { enabled: true, prefixes: [window.location.origin], path: 'app' };

// Read before navigation starts to rewrite the address.
const firstPath = window.location.pathname.replace(/^\/app\/?|\/$/g, '');

/** The path under /app/ at which the page was loaded, with no slash at either end. */
export const openedAt = () => firstPath;
