import { once } from 'node:events';
import http from 'node:http';
import { expect, test } from './support/fixtures.js';

test('other apps and a login page on the same host stay reachable, and an outage opens the kept app', async ({
  page,
  startServer,
}) => {
  const server = await startServer();
  const pages = { '/photos': 'Another app', '/login': 'Log in first' };
  const passOn = (request, response) =>
    http
      .get(server.url + request.url, answer =>
        answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
      )
      .on('error', () => response.destroy());
  let answerForWoodnote = passOn;
  const proxy = http.createServer((request, response) =>
    request.url in pages
      ? response.end(pages[request.url])
      : answerForWoodnote(request, response),
  );
  // A loopback address counts as secure, so it may have a service worker.
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  const open = path =>
    page.goto(`http://127.0.0.1:${proxy.address().port}${path}`);

  await open('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await open('/photos');
  await expect(page.getByText('Another app')).toBeVisible();

  answerForWoodnote = (request, response) =>
    response.writeHead(302, { location: '/login' }).end();
  await open('/library');
  await expect(page.getByText('Log in first')).toBeVisible();

  for (answerForWoodnote of [
    (request, response) => response.writeHead(530).end(),
    (request, response) => response.writeHead(404).end(),
    function neverAnswer() {},
  ]) {
    await open('/library');
    await expect(page).toHaveTitle(/Woodnote/);
  }
  await open('/photos');
  await expect(page.getByText('Another app')).toBeVisible();
  proxy.close();
});
