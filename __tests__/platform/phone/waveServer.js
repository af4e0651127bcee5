import { createStandIn } from '../../../dev/standIn/standIn.js';
import { conversionFor } from '../../../protocol/media.js';

const ROUND_TRIP_MS = 100;
/** 20 Mbit/s. */
const BYTES_PER_MS = 2500;
const STALL_DEADLINE_MS = 15_000;

export const trackIdOf = url => url.match(/(\w+)(\/stream|\.\w+$)/)[1];

/**
 * The stand-in server with a wave that never repeats a track, and the network
 * that leads to it. Its signal is `wifi`, `mobile`, `none`, or `dead`: shown as
 * connected while nothing gets through.
 */
export function createWaveServer({ clock, wait }, trackFields) {
  const standIn = createStandIn(clock);
  const tracks = [];
  const downloads = [];
  const missingIds = new Set();
  let signal = 'wifi';
  let reportNetwork;

  async function travel(durationMs) {
    await wait(durationMs);
    if (signal === 'dead') {
      await wait(STALL_DEADLINE_MS);
      throw new Error('Timed out');
    }
    if (signal === 'none') {
      throw new Error('No network');
    }
  }

  function asNewTrack(track) {
    const id = String(tracks.length + 1);
    tracks.push({ ...track, ...trackFields, id });
    return tracks.at(-1);
  }

  return {
    downloads,
    missingIds,
    events: standIn.events,
    streamFault: () => ({ none: 'lost', dead: 'stall' })[signal],
    netInfo: {
      configure() {},
      addEventListener(listener) {
        reportNetwork = listener;
      },
    },

    setSignal(chosen) {
      signal = chosen;
      reportNetwork({
        isConnected: signal !== 'none',
        details: { isConnectionExpensive: ['mobile', 'dead'].includes(signal) },
      });
    },

    async answer(request) {
      await travel(ROUND_TRIP_MS);
      const { status, body } = await standIn.answer(request);
      if (request.url.endsWith('/ping')) {
        return { status, body: { ...body, converts: true } };
      }
      return body?.widened
        ? { status, body: { ...body, tracks: body.tracks.map(asNewTrack) } }
        : { status, body };
    },

    async download(url) {
      const trackId = trackIdOf(url);
      const track = tracks[trackId - 1];
      const query = Object.fromEntries(new URL(url).searchParams);
      const kbps = conversionFor(track, query)?.kbps;
      const length = kbps ? (kbps * track.durationMs) / 8 : track.sizeBytes;
      downloads.push({ trackId, signal, ...query });
      await travel(ROUND_TRIP_MS);
      if (missingIds.has(trackId)) {
        return { status: 404 };
      }
      await travel(length / BYTES_PER_MS);
      return { status: 200, type: 'audio/flac', length };
    },
  };
}
