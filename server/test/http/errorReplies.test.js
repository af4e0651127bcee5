import assert from 'node:assert/strict';
import { once } from 'node:events';
import { it } from 'node:test';
import {
  compressAnswers,
  createHttpServer,
} from '../../src/http/httpServer.js';
import { createLog } from '../../src/startup/log.js';
import { waitFor } from '../support/waitFor.js';

it('a caller who hangs up before a long answer is no fault', async t => {
  const app = await createHttpServer({
    settings: { basePath: '' },
    log: createLog('error'),
  });
  t.after(() => app.close());
  await compressAnswers(app);
  const caller = new AbortController();
  let logError, failure;
  app.addHook('onError', async (request, reply, error) => {
    failure = error;
  });
  app.post('/', async (request, reply) => {
    logError = t.mock.method(request.log, 'error');
    caller.abort();
    await once(reply.raw, 'close');
    return { text: 'la'.repeat(10_000) };
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  await assert.rejects(
    fetch(url, { method: 'POST', body: 'la', signal: caller.signal }),
  );
  await waitFor(() => failure);
  assert.equal(logError.mock.callCount(), 0);
});
