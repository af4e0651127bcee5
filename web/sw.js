/* eslint-env serviceworker */
import { clientsClaim } from 'workbox-core';
import { matchPrecache, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { APP_PAGE_HEADER } from '../protocol/server.js';

const HOST_ANSWERS_WITHIN_MS = 1500;

// A proxy answers 5xx for a server that is away, and some, such as Traefik, 404.
const unlessAway = response =>
  response.status === 404 || response.status >= 500
    ? Promise.reject(new Error(`Status ${response.status}`))
    : response;

const deadline = () =>
  new Promise((resolve, reject) => setTimeout(reject, HOST_ANSWERS_WITHIN_MS));

/**
 * Other apps and a proxy's login page may share this host, so the host decides what an address shows.
 * The kept page stands in where neither that address nor Woodnote answers.
 */
async function openPage({ request }) {
  const asked = fetch(request);
  const ping = fetch('api/ping', { redirect: 'manual' });
  const signOfLife = Promise.any(
    [asked, ping].map(one => one.then(unlessAway)),
  );
  const answer = await Promise.race([signOfLife, deadline()])
    .then(() => asked)
    .catch(() => null);
  // The server's own page may be newer than the scripts that are kept here.
  const isOurs = !answer || answer.headers.has(APP_PAGE_HEADER);
  return (isOurs && (await matchPrecache('index.html'))) || asked;
}

registerRoute(new NavigationRoute(openPage, { denylist: [/\/(api|rest)\//] }));
precacheAndRoute(self.__WB_MANIFEST);
clientsClaim();

self.addEventListener('message', ({ data }) => {
  if (data?.type === 'SKIP_WAITING') {
    self.skipWaiting();
  }
});
