import { BlockList, isIP } from 'node:net';

const NEARBY = new BlockList();
for (const network of [
  ...['127.0.0.0/8', '10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '100.64.0.0/10'],
  ...['169.254.0.0/16', '::1/128', 'fc00::/7', 'fe80::/10'],
]) {
  const [address, bits] = network.split('/');
  NEARBY.addSubnet(address, Number(bits), `ipv${isIP(address)}`);
}

const isNearby = address => isIP(address) > 0 && NEARBY.check(address, `ipv${isIP(address)}`);

// Some proxies forward the client's port too, which is another at each connection.
const WITH_PORT = /^\[(.+)\](?::\d+)?$|^(.+):\d+$/;

/** The client's address. Where a proxy forwards something else, such as "unknown", it is the proxy's. */
export const addressOf = ({ ip = '', socket }) => {
  const candidates = [ip, ...(WITH_PORT.exec(ip)?.slice(1) ?? []), socket.remoteAddress];
  return candidates.find(each => isIP(each)) ?? '';
};

/**
 * Calls `onFirst` when a request shows that a proxy stands in front and is not trusted. Only a nearby
 * sender counts, since anyone can write the header. Returns `hasSeenOne(request)`.
 */
export const watchForUntrustedProxy = (app, onFirst) => {
  let hasSeenOne = false;

  const look = request => {
    const { headers, socket } = request;
    const forwarded = headers['x-forwarded-for'] ?? headers.forwarded ?? headers['x-real-ip'];
    if (forwarded && !hasSeenOne) {
      const isClientKnown = request.ips?.length > 1;
      hasSeenOne = !isClientKnown && isNearby(socket.remoteAddress);
      if (hasSeenOne) onFirst();
    }
    return hasSeenOne;
  };

  // Unlike the earlier hooks, this one also sees the requests that are turned away.
  app.addHook('onResponse', (request, reply, done) => {
    look(request);
    done();
  });
  return look;
};
