import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

export const EVERY_INTERFACE = ['0.0.0.0', '::'];
const LOOPBACK = /^(localhost|127\.[\d.]+|::1)$/i;

export const homeInterfaces = () =>
  Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal);

/** Whether to use multicast. It is of no use to a server that phones and speakers cannot reach. */
export const usesHomeNetwork = ({ discovery, host }) =>
  discovery && !LOOPBACK.test(host);

/** This server's address for a machine that reaches it through the interface with `interfaceAddress`. */
export function addressFor(interfaceAddress, { host, basePath }, port) {
  const shown = EVERY_INTERFACE.includes(host) ? interfaceAddress : host;
  return `http://${isIPv6(shown) ? `[${shown}]` : shown}:${port}${basePath}`;
}

/** An address of this server that a person can open, often from another machine. */
export const ownAddress = (settings, port) =>
  addressFor(homeInterfaces()[0]?.address ?? 'localhost', settings, port);
