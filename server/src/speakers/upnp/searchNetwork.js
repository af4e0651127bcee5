import { BlockList } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import ssdp from '@lvcabral/node-ssdp';
import { homeInterfaces } from '../../startup/ownAddress.js';

const RENDERER = 'urn:schemas-upnp-org:device:MediaRenderer:1';
// Wi-Fi loses multicast, so the question is put twice. A device may wait 3 s to answer.
const LISTEN_AFTER_EACH_MS = [500, 3500];
const BINDS_WITHIN_MS = 500;
const ANSWERS_MAX = 64;

function subnetsOf(interfaces) {
  const subnets = new BlockList();
  for (const { address, cidr } of interfaces.filter(each => each.cidr)) {
    subnets.addSubnet(address, Number(cidr.split('/')[1]));
  }
  return subnets;
}

/** Asks by SSDP who plays music, and calls `onAnswer({ address, location })` once for each neighbour that does. */
export async function searchNetwork(onAnswer, signal) {
  const neighbours = subnetsOf(homeInterfaces());
  const heard = new Set();
  // Bound to each interface, or every question would leave by the default route.
  const client = new ssdp.Client({ explicitSocketBind: true, ssdpTtl: 2 });

  client.on('response', ({ LOCATION: location }, status, { address }) => {
    const answer = `${address} ${location}`;
    if (
      neighbours.check(address) &&
      !heard.has(answer) &&
      heard.size < ANSWERS_MAX
    ) {
      heard.add(answer);
      onAnswer({ address, location });
    }
  });
  try {
    // The library never says that an interface could not be bound.
    await Promise.race([client.start(), sleep(BINDS_WITHIN_MS)]);
    for (const listenMs of LISTEN_AFTER_EACH_MS) {
      client.search(RENDERER);
      await sleep(listenMs, undefined, { signal });
    }
  } finally {
    client.stop();
  }
}
