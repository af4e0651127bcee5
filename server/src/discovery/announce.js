import { readdir } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import ciao from '@homebridge/ciao';
import union from 'lodash/union.js';
import { SERVICE_TYPE } from '../../../protocol/discovery.js';
import { EVERY_INTERFACE } from '../startup/ownAddress.js';

// A DNS label holds 63 bytes, and a clash of names adds " (2)".
const NAME_MAX_BYTES = 56;

/** The app shows the name from `/api/ping`, so this one only has to be a valid label. */
function labelFor(serverName) {
  const plain = serverName.replace(/[.()\\\p{Cc}]/gu, ' ').trim();
  const { read } = new TextEncoder().encodeInto(
    plain,
    new Uint8Array(NAME_MAX_BYTES),
  );
  return plain.slice(0, read) || 'Woodnote';
}

// On Linux, ciao misreads names such as `eth0@if5`, and would be silent in a container or on a VLAN.
// The folder also names interfaces that get their address only after the server has started.
const linuxInterfaces = () =>
  readdir('/sys/class/net').then(
    names => union(Object.keys(networkInterfaces()), names),
    () => undefined,
  );

/** Announces the server by mDNS. Resolves with the function that withdraws it. */
export async function announce({
  id,
  serverName,
  basePath,
  listening: { address, port },
  warn,
}) {
  const responder = ciao.getResponder({ interface: await linuxInterfaces() });
  const service = responder.createService({
    type: SERVICE_TYPE,
    name: labelFor(serverName),
    // Not the machine's own name, which its system answers for.
    hostname: `woodnote-${id.slice(0, 8)}`,
    port,
    txt: { id, path: basePath || '/' },
    disabledIpv6: address === '0.0.0.0',
    ...(!EVERY_INTERFACE.includes(address) && {
      restrictedAddresses: [address],
    }),
  });
  // Unheard, a new name after a clash is complained of on the console.
  service.on('name-change', () => {});
  service.advertise().catch(warn);

  return () => service.destroy().finally(() => responder.shutdown());
}
