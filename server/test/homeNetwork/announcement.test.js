import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import openMdns from 'multicast-dns';
import { spawnServer } from '../support/serverProcess.js';
import { createTestEnvironment } from '../support/testEnvironment.js';
import { waitFor } from '../support/waitFor.js';
import {
  ON_THE_NETWORK,
  OWN_ADDRESS,
  needsClosedNetwork,
} from './closedNetwork.js';

const TYPE = '_woodnote._tcp.local';

/** An mDNS client that shares no code with the server's. */
function browse(t) {
  const mdns = openMdns();
  const records = [];
  mdns.on('response', ({ answers, additionals }, { address }) => {
    // A phone would not hear what is said on loopback.
    if (address === OWN_ADDRESS) {
      records.push(...answers, ...additionals);
    }
  });
  const asking = setInterval(() => mdns.query(TYPE, 'PTR'), 500);
  t.after(() => {
    clearInterval(asking);
    mdns.destroy();
  });
  const dataOf = (type, name) =>
    records.findLast(record => record.type === type && record.name === name)
      ?.data;

  function resolve(name) {
    const { target, port } = dataOf('SRV', name) ?? {};
    const { id, path } = Object.fromEntries(
      (dataOf('TXT', name) ?? []).map(entry => String(entry).split('=')),
    );
    const address = dataOf('A', target);
    return id && address
      ? [{ name, id, url: `http://${address}:${port}${path}` }]
      : [];
  }

  return function found() {
    const pointers = records.filter(
      ({ name, type }) => name === TYPE && type === 'PTR',
    );
    const lifetimes = new Map(pointers.map(({ data, ttl }) => [data, ttl]));
    return [...lifetimes].flatMap(([name, ttl]) =>
      ttl > 0 ? resolve(name) : [],
    );
  };
}

async function start(t, variables) {
  const environment = await createTestEnvironment({
    ...ON_THE_NETWORK,
    ...variables,
  });
  const server = spawnServer(environment.variables);
  t.after(() => server.stop().then(environment.remove));
  const { id } = await (await fetch(`${await server.url()}/api/ping`)).json();
  return { ...server, id };
}

describe('the announcement', needsClosedNetwork, () => {
  it('leads to the server under its BASE_PATH, and is withdrawn when it stops', async t => {
    const server = await start(t, {
      SERVER_NAME: 'Attic',
      BASE_PATH: '/music',
    });
    const found = browse(t);
    const { name, id, url } = await waitFor(() => found()[0]);
    assert.equal(name, `Attic.${TYPE}`);
    assert.match(url, new RegExp(`^http://${OWN_ADDRESS}:\\d+/music$`));
    assert.equal((await (await fetch(`${url}/api/ping`)).json()).id, id);

    assert.equal(await server.stop(), 0);
    await waitFor(() => found().length === 0);
  });

  it('tells apart two servers of one awkward name, and leaves out those that are off the network', async t => {
    const found = browse(t);
    const SERVER_NAME = `Mr. Müller's (0) ${'音楽'.repeat(30)}...`;
    await start(t, { DISCOVERY: 'off' });
    await start(t, { HOST: '127.0.0.1' });
    const first = await start(t, { SERVER_NAME });
    await waitFor(() => found().some(({ id }) => id === first.id));
    const second = await start(t, { SERVER_NAME, HOST: OWN_ADDRESS });
    await waitFor(() => found().some(({ id }) => id === second.id));

    assert.deepEqual(
      found().map(({ id }) => id),
      [first.id, second.id],
    );
    assert.doesNotMatch(
      first.output() + second.output(),
      /ciao|will not find/i,
    );
  });

  it('does not hold up a server that is stopped at once', async t => {
    assert.equal(await (await start(t)).stop(), 0);
  });
});
