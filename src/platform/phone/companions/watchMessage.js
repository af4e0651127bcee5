export const WATCH_COVER_PX = 128;

/** Wear OS takes 100 KB at once, and a download's cover is stored larger than a watch asks for. */
const MESSAGE_MAX_CHARS = 90_000;

/** The snapshot as text. One that is too large would never arrive, so it goes without its cover. */
export function watchMessage(snapshot) {
  const whole = JSON.stringify(snapshot);
  return whole.length <= MESSAGE_MAX_CHARS
    ? whole
    : JSON.stringify({ ...snapshot, cover: '' });
}
