import { createFakeClock } from '../../../dev/fakes/fakeClock.js';
import { createFakePlatform } from '../../../dev/fakes/fakePlatform.js';
import { TRACKS } from '../../../dev/standIn/cannedLibrary.js';
import { createStandIn } from '../../../dev/standIn/standIn.js';
import { launch, settle, signIn } from '../../support/standInDevice.js';

export const json = (body, status = 200) =>
  new Response(JSON.stringify(body), { status });
export const refusal = (status, code) => json({ error: { code } }, status);
export const sound = headers =>
  new Response('0123456789', {
    headers: { 'content-type': 'audio/flac', ...headers },
  });
export const loginPage = () =>
  new Response('<h1>Hotel Wi-Fi</h1>', {
    headers: { 'content-type': 'text/html' },
  });
export const noAnswer = () =>
  Promise.reject(new TypeError('Network request failed'));

export const manyTracks = (count, firstId = 1000) =>
  Array.from({ length: count }, (_, index) => ({
    ...TRACKS[index % TRACKS.length],
    id: String(firstId + index),
  }));

export const sortedIds = tracks => tracks.map(({ id }) => id).sort();

/** A signed-in fake phone. `answer(pattern, reply)` takes paths over from the stand-in server. */
export async function createTraveller() {
  const clock = createFakeClock();
  const standIn = createStandIn(clock);
  const replies = new Map();
  const asked = [];

  async function fetch(url, options) {
    if (!platform.network.get().connected) {
      return noAnswer();
    }
    const path = url.split('/api')[1];
    asked.push(path);
    const [, reply] =
      [...replies].reverse().find(([pattern]) => pattern.test(path)) ?? [];
    const usual = () => standIn.fetch(url, options);
    return reply ? reply({ path, usual, ...options }) : usual();
  }

  const platform = createFakePlatform({ clock, fetch });
  const traveller = {
    platform,
    standIn,
    services: await launch(platform),
    get listener() {
      return traveller.services.account.listener.get();
    },
    get downloads() {
      return traveller.listener.downloads;
    },
    timesAsked: pattern => asked.filter(path => pattern.test(path)).length,
    soundFiles: () =>
      platform.files.paths().filter(path => !path.endsWith('.jpg')),
    chosenIds: () => sortedIds(traveller.downloads.tracks.get()),
    playableIds: () => sortedIds(traveller.downloads.playable.get()),
    toast: () => traveller.services.toasts.current.get()?.text,
    /** Returns the function that hands the paths back. */
    answer(pattern, reply) {
      replies.set(pattern, reply);
      return () => replies.delete(pattern);
    },
    /** What the server chooses for the offline wave. */
    offerWave: (tracks, feelOf = () => ({})) =>
      traveller.answer(/wave\/offline/, () =>
        json({
          items: tracks.map(track => ({
            track,
            score: 1,
            feel: feelOf(track),
          })),
        }),
      ),
    /** Cuts the first saved row of a table short. */
    damageRow(table) {
      const key = platform.keyValue.keys().find(each => table.test(each));
      platform.keyValue.set(key, '{"id');
    },

    async download(subject) {
      await traveller.downloads.add(subject);
      await settle();
    },
    async wait(lengthMs) {
      clock.advance(lengthMs);
      await settle();
    },
    async setNetwork(fields) {
      platform.network.merge(fields);
      await settle();
    },
    async restart() {
      traveller.listener.close();
      traveller.services = await launch(platform);
      await settle();
    },
  };
  await signIn(traveller.services);
  return traveller;
}

/** A traveller whose server has sound for any track. */
export async function createTravellerWithSound() {
  const traveller = await createTraveller();
  traveller.answer(/\/stream/, () => sound());
  return traveller;
}
