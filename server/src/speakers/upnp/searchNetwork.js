import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { BlockList } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { homeInterfaces } from '../../startup/ownAddress.js';

const SSDP_GROUP = { host: '239.255.255.250', port: 1900 };
// UPnP Device Architecture 1.1, 1.3.2.
const QUESTION = [
  'M-SEARCH * HTTP/1.1',
  `HOST: ${SSDP_GROUP.host}:${SSDP_GROUP.port}`,
  'MAN: "ssdp:discover"',
  'MX: 3',
  'ST: urn:schemas-upnp-org:device:MediaRenderer:1',
  '\r\n',
].join('\r\n');
const HOPS = 2;
// Wi-Fi loses multicast, so the question is put twice. A device may wait 3 s to answer.
const LISTEN_AFTER_EACH_MS = [500, 3500];
const ANSWERS_MAX = 64;

function subnetsOf(interfaces) {
  const subnets = new BlockList();
  for (const { address, cidr } of interfaces.filter(each => each.cidr)) {
    subnets.addSubnet(address, Number(cidr.split('/')[1]));
  }
  return subnets;
}

// Answers come straight to the asker, so it joins no group, which some interfaces refuse.
async function askThrough(address, { group, onMessage, signal }) {
  const socket = createSocket('udp4', onMessage).on('error', () => {});
  try {
    await once(socket.bind(0, address), 'listening');
    socket.setMulticastInterface(address);
    socket.setMulticastTTL(HOPS);
    for (const listenMs of LISTEN_AFTER_EACH_MS) {
      socket.send(QUESTION, group.port, group.host);
      await sleep(listenMs, undefined, { signal });
    }
  } finally {
    socket.close();
  }
}

/**
 * Asks by SSDP who plays music, and calls `onAnswer({ address, location })` once for each
 * neighbour that does. An interface that fails is told to `onFault`, and the others carry on.
 */
export async function searchNetwork({
  onAnswer,
  onFault,
  signal,
  interfaces = homeInterfaces(),
  group = SSDP_GROUP,
}) {
  const neighbours = subnetsOf(interfaces);
  const heard = new Set();

  function onMessage(message, { address }) {
    const location = /^location[ \t]*:[ \t]*(\S+)/im.exec(message)?.[1];
    const answer = `${address} ${location}`;
    if (
      location &&
      neighbours.check(address) &&
      !heard.has(answer) &&
      heard.size < ANSWERS_MAX
    ) {
      heard.add(answer);
      onAnswer({ address, location });
    }
  }

  await Promise.all(
    interfaces.map(({ address }) =>
      askThrough(address, { group, onMessage, signal }).catch(onFault),
    ),
  );
}
