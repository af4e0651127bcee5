import { networkInterfaces } from 'node:os';

export const INTERFACE = process.env.CLOSED_NETWORK_INTERFACE;
export const OWN_ADDRESS = networkInterfaces()[INTERFACE]?.find(
  ({ family }) => family === 'IPv4',
).address;

/** Options for a test that uses multicast. */
export const needsClosedNetwork = {
  skip:
    !INTERFACE &&
    'multicast would reach your own network: run this through dev/inClosedNetwork.sh, as .ci/run does',
};

export const ON_THE_NETWORK = { DISCOVERY: 'on', HOST: '0.0.0.0' };
