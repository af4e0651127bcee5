// It is made inside the first press, so it has to be small.
const SAMPLE_RATE = 8000;
const SECONDS = 60;
const VOLUME = 0.001;
// Firefox ignores an element whose samples stay under -60 dB. A constant level above that
// counts, yet makes no sound. An iPhone ignores the volume, and would tick at each loop.
const FIREFOX_LEVEL = 64;

function silentWaveFile() {
  const level = navigator.userAgent.includes('Firefox/') ? FIREFOX_LEVEL : 0;
  const samples = new Int16Array(SAMPLE_RATE * SECONDS).fill(level);
  const monoSixteenBit = [
    Uint16Array.of(1, 1),
    Uint32Array.of(SAMPLE_RATE, 2 * SAMPLE_RATE),
    Uint16Array.of(2, 16),
  ];
  const parts = [
    ['RIFF', Uint32Array.of(36 + samples.byteLength), 'WAVE'],
    ['fmt ', Uint32Array.of(16), ...monoSixteenBit],
    ['data', Uint32Array.of(samples.byteLength), samples],
  ];
  return new Blob(parts.flat(), { type: 'audio/wav' });
}

/**
 * A system knows a page as a player only while a media element plays: it then shows
 * controls, keeps the page awake, and pauses that element for a call.
 */
export function createSilentElement({ onStopped, onResumed, onLooped }) {
  const element = new Audio(URL.createObjectURL(silentWaveFile()));
  let isWanted = false;
  Object.assign(element, {
    loop: true,
    volume: VOLUME,
    onpause: () => isWanted && element.paused && onStopped(),
    onplay: () => !isWanted && !element.paused && onResumed(),
    onseeked: onLooped,
  });

  return {
    setPlaying(isPlaying) {
      isWanted = isPlaying;
      // WebKit does not resume after a call an element that the page has paused as well.
      if (!isPlaying && !element.paused) {
        element.pause();
      } else if (isPlaying && element.paused) {
        element.play().catch(() => {});
      }
    },
  };
}
