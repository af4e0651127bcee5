import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { it } from 'node:test';
import { allowSlowArrival } from '../../src/http/arrival.js';
import { createHttpServer } from '../../src/http/httpServer.js';
import { createLog } from '../../src/startup/log.js';

it('cuts off a body after two minutes, unless its route allows it more', async t => {
  const app = await createHttpServer({
    settings: { basePath: '' },
    log: createLog('error'),
  });
  t.after(() => app.close());
  const onRequest = async each => {
    if (each.query.slow) {
      allowSlowArrival(each);
    }
    app.server.emit('begun');
  };
  app.post('/', { onRequest }, ({ body }) => body);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  async function begin(query) {
    const headers = { 'content-type': 'text/plain' };
    const sent = request(url + query, { method: 'POST', headers });
    sent.write('Night ');
    await once(app.server, 'begun');
    return sent;
  }

  t.mock.timers.enable({ apis: ['setTimeout'] });
  const ordinary = await begin('');
  const upload = await begin('?slow=true');
  t.mock.timers.tick(120_000);
  t.mock.timers.reset();

  await assert.rejects(once(ordinary, 'response'), { code: 'ECONNRESET' });
  const [response] = await once(upload.end('Ferry'), 'response');
  assert.equal(await text(response), 'Night Ferry');
});
