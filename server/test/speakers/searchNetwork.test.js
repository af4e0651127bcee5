import assert from 'node:assert/strict';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { test } from 'node:test';
import { searchNetwork } from '../../src/speakers/upnp/searchNetwork.js';

const address = '127.0.0.1';
const location = `http://${address}/speaker.xml`;

test('a search carries on past an interface that fails and an answer that is nonsense', async t => {
  const speaker = createSocket('udp4', (question, asker) => {
    if (/^M-SEARCH .*MediaRenderer:1\r\n\r\n$/s.test(question)) {
      for (const answer of [
        '\0',
        `HTTP/1.1 200 OK\r\nLocation:${location}\r\n\r\n`,
      ]) {
        speaker.send(answer, asker.port, asker.address);
      }
    }
  });
  await once(speaker.bind(0, address), 'listening');
  t.after(() => speaker.close());
  const search = new AbortController();
  const answers = [];
  const faults = [];

  await searchNetwork({
    // No IPv4 socket can be bound to the first.
    interfaces: [{ address: '::1' }, { address, cidr: `${address}/8` }],
    group: { host: address, port: speaker.address().port },
    signal: search.signal,
    onFault: ({ syscall }) => faults.push(syscall),
    onAnswer(answer) {
      answers.push(answer);
      search.abort();
    },
  });
  assert.deepEqual(answers, [{ address, location }]);
  assert.equal(faults[0], 'bind');
});
