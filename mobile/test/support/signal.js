import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';

/**
 * The air between a phone and the server. `set(decide)` gives each request a fate: 'lost',
 * 'reply_lost', 'reply_as_504', 'portal' (a wifi sign-in page), a status to answer with, or a function whose
 * promise holds the server's reply back. Anything else passes.
 */
export const startSignal = async serverUrl => {
  const passAll = () => null;
  let decide = passAll;

  const proxy = createServer((request, response) => {
    const { method, url, headers } = request;
    const fate = decide(`${method} ${url}`);
    if (fate === 'lost') return request.destroy();
    if (fate === 'portal')
      return response.writeHead(200, { 'content-type': 'text/html' }).end('<p>');
    if (typeof fate === 'number') return response.writeHead(fate).end();

    const onward = forward(serverUrl + url, { method, headers }, async reply => {
      if (fate === 'reply_lost') return reply.resume().on('end', () => response.destroy());
      if (fate === 'reply_as_504')
        return reply.resume().on('end', () => response.writeHead(504).end());
      if (typeof fate === 'function') await fate();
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
