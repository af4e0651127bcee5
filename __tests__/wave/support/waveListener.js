import {
  createTraveller,
  json,
  manyTracks,
  sound,
} from '../../downloads/support/traveller.js';
import { settle } from '../../support/standInDevice.js';

export const BATCH_PATHS = /^\/wave(\/\d+\/next.*)?$/;

export const numbers = (first, count) =>
  Array.from({ length: count }, (_, offset) => String(first + offset));

/** A phone whose server answers each wave request with new tracks: 100 to 109, then 200 to 209, and so on. */
export async function createListener({
  widenedFrom = Infinity,
  fieldsOf = () => ({}),
} = {}) {
  const phone = await createTraveller();
  const requests = [];
  phone.answer(/\/stream/, () => sound());
  phone.answer(BATCH_PATHS, ({ path, body }) => {
    const batch = requests.push({
      path: decodeURIComponent(path),
      body: body && JSON.parse(body),
      eventsBefore: phone.standIn.events().map(({ kind }) => kind),
    });
    const tracks = manyTracks(10, 100 * batch).map(track => ({
      ...track,
      ...fieldsOf(Number(track.id)),
    }));
    return json({
      ...(body && { id: String(batch) }),
      tracks,
      nextCursor: String(batch),
      widened: tracks.map((_, place) => (place >= widenedFrom ? ['mood'] : [])),
    });
  });
  return Object.assign(phone, {
    requests,
    queuedIds: () =>
      phone.listener.player.state.get().items.map(item => item.track.id),
    currentId: () => phone.listener.player.state.get().current.track.id,
    sentKinds: () => phone.standIn.events().map(({ kind }) => kind),
    async act(action) {
      const result = await action(phone.listener);
      await settle();
      await phone.wait(1000);
      return result;
    },
  });
}

export async function playingWave(options) {
  const phone = await createListener(options);
  await phone.act(({ wave }) => wave.start());
  return phone;
}
