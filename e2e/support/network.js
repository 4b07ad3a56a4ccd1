// What can go wrong between a phone and the server. The app's own files always load, as they are
// installed on a real phone.

const isApi = ({ pathname }) => !/^\/app(\/|$)/.test(pathname);

/** A request as "METHOD /path?query", with " dry_run" after one whose body says so. */
export const lineOf = request => {
  const { pathname, search } = new URL(request.url());
  const dryRun = request.postData()?.includes('"dry_run":true') ? ' dry_run' : '';
  return `${request.method()} ${pathname}${search}${dryRun}`;
};

/** Handles the API requests whose line fits. Returns a way to stop. */
export const intercept = async (phone, pattern, handle) => {
  const handler = route =>
    pattern.test(lineOf(route.request())) ? handle(route) : route.fallback();
  await phone.context.route(isApi, handler);
  return () => phone.context.unroute(isApi, handler);
};

/** A fault for a request: the server does it, and the phone gets `answer` for a reply. */
export const afterCommit = answer => async route => {
  await route.fetch();
  // The feed may have told the phone first, and the test gone on without this request.
  await answer(route).catch(() => {});
};

export const noReply = route => route.abort();

export const status = code => route => route.fulfill({ status: code });

/** Makes requests fail before they reach the server. Returns a way to stop. */
export const dropRequests = (phone, pattern) => intercept(phone, pattern, noReply);

/** Has a gateway answer requests with this status in the server's place. Returns a way to stop. */
export const failRequests = (phone, pattern, code) => intercept(phone, pattern, status(code));

const reconnecting = (phone, stop) => async () => {
  await stop();
  await phone.refresh();
};

/** Cuts the phone off from the server, across restarts too. Returns a way to reconnect. */
export const loseSignal = async phone => {
  const stop = await dropRequests(phone, /./);
  await phone.refresh();
  await phone.sees('Offline');
  return reconnecting(phone, stop);
};

/**
 * The next request that fits meets `first`, and every request after it `rest`.
 * Returns a way to reconnect.
 */
export const breakFrom = async (phone, pattern, first, rest = first) => {
  let broken = false;
  const stopRest = await intercept(phone, /./, route => (broken ? rest(route) : route.fallback()));
  const stopFirst = await intercept(phone, pattern, route => {
    if (broken) return route.fallback();
    broken = true;
    return first(route);
  });
  return reconnecting(phone, () => Promise.all([stopFirst(), stopRest()]));
};

/** Leaves requests unanswered. Returns a way to let them, and later ones, through. */
export const holdRequests = async (phone, pattern) => {
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  await intercept(phone, pattern, async route => {
    await released;
    // The app may have given up on the request by now.
    await route.fallback().catch(() => {});
  });
  return release;
};

/**
 * The next request that fits reaches the server, and the signal is lost before its reply. The held
 * feed is kept from the server meanwhile, or it would bring the news. Returns a way to reconnect.
 */
export const loseReply = async (phone, pattern) => {
  const releaseFeed = await holdRequests(phone, /wait=/);
  await phone.refresh();
  const reconnect = await breakFrom(phone, pattern, afterCommit(noReply), noReply);
  return () => {
    releaseFeed();
    return reconnect();
  };
};

/** Lists "METHOD /path" for each API request other than a read, from now on. */
export const watchWrites = phone => {
  const writes = [];
  phone.page.on('request', request => {
    if (request.method() !== 'GET') {
      writes.push(`${request.method()} ${new URL(request.url()).pathname}`);
    }
  });
  return writes;
};
