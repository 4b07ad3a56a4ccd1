import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

// What a wifi sign-in page answers to everything.
const PORTALS = {
  portal: ['text/html', '<p>'],
  text_portal: ['text/plain', 'Success'],
  json_portal: ['application/json', '{"captive":true}'],
};

/**
 * The air between a phone and the server. `set(decide)` gives each request a fault: 'lost',
 * 'reply_lost', 'reply_as_504', one of the PORTALS, 'redirect' (to the server's own address), a
 * status to answer with, or a function whose promise holds the server's reply back. Anything else
 * passes.
 */
export const startSignal = async serverUrl => {
  const passAll = () => null;
  let decide = passAll;

  const proxy = createServer((request, response) => {
    const { method, url, headers } = request;
    const fault = decide(`${method} ${url}`);
    if (fault === 'lost') return request.destroy();
    if (fault === 'redirect') return response.writeHead(307, { location: serverUrl + url }).end();
    if (fault in PORTALS) {
      const [type, page] = PORTALS[fault];
      return response.writeHead(200, { 'content-type': type }).end(page);
    }
    if (typeof fault === 'number') return response.writeHead(fault).end();

    const onward = forward(serverUrl + url, { method, headers }, async reply => {
      if (fault === 'reply_lost') return reply.resume().on('end', () => response.destroy());
      if (fault === 'reply_as_504')
        return reply.resume().on('end', () => response.writeHead(504).end());
      if (typeof fault === 'function') await fault();
      return reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    return request.pipe(onward.on('error', () => response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    set: next => {
      decide = next;
    },
    clear: () => {
      decide = passAll;
    },
    close: () => proxy.close().closeAllConnections(),
  };
};
