import ipaddr from 'ipaddr.js';

const parse = text => (ipaddr.isValid(text) ? ipaddr.process(text) : null);

/** An IPv4 address, or the /64 from which an IPv6 client can take any address. */
function networkOf(address) {
  if (!address) {
    return 'unknown';
  }
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}

/**
 * What attempts are counted by. The `network` is certain, but a local address may be a proxy that
 * TRUSTED_PROXIES does not name. The `client` is then whoever it says it passes on, or null.
 */
export function senderOf({ ip, socket, headers }) {
  const address = parse(ip);
  const network = networkOf(address);
  if (ip !== socket.remoteAddress || address?.range() === 'unicast') {
    return { network, client: network };
  }
  const claimed = parse(headers['x-forwarded-for']?.split(',').at(-1).trim());
  return { network, client: claimed && `${network} ${networkOf(claimed)}` };
}
