export const ADDRESS_BAR = { enabled: true, prefixes: [window.location.origin], path: 'app' };

// Read before navigation starts to rewrite the address.
const launchUrl = window.location.href;

export const onLink = listener => {
  const hear = async (url, atLaunch) => {
    const { pathname, search, hash } = new URL(url);
    await listener(pathname.replace(/^\/app\/?/, '') + search + hash, { atLaunch });
    // The app now holds the token, which would otherwise follow it from address to address.
    const { history, location } = window;
    if (hash) history.replaceState(history.state, '', location.pathname + location.search);
  };
  // A link that differs only in its token does not load the page again.
  const onHashChange = ({ newURL }) => hear(newURL, false);

  hear(launchUrl, true);
  window.addEventListener('hashchange', onHashChange);
  return () => window.removeEventListener('hashchange', onHashChange);
};
