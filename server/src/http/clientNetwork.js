import ipaddr from 'ipaddr.js';

/** What attempts are counted by: an IPv4 address, or the /64 from which an IPv6 client can take any address. */
export function clientNetwork(ip) {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, 4).join(':')
    : address.toString();
}
