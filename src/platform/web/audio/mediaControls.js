import once from 'lodash/once.js';

const COMMANDS = {
  play: 'play',
  pause: 'pause',
  stop: 'pause',
  nexttrack: 'next',
  previoustrack: 'previous',
};
// Firefox ignores an element whose samples stay under -60 dB. A constant level
// above that counts, yet makes no sound, and the volume takes it below 16 bits.
const SILENCE = { sampleRate: 8000, seconds: 10, level: 64, volume: 0.001 };

function silentWaveFile() {
  const { sampleRate, seconds, level } = SILENCE;
  const samples = new Int16Array(sampleRate * seconds).fill(level);
  const monoSixteenBit = [
    Uint16Array.of(1, 1),
    Uint32Array.of(sampleRate, 2 * sampleRate),
    Uint16Array.of(2, 16),
  ];
  const parts = [
    ['RIFF', Uint32Array.of(36 + samples.byteLength), 'WAVE'],
    ['fmt ', Uint32Array.of(16), ...monoSixteenBit],
    ['data', Uint32Array.of(samples.byteLength), samples],
  ];
  return new Blob(parts.flat(), { type: 'audio/wav' });
}

/** Media keys, and the system's panel and lock screen for what is playing. */
export function createMediaControls(onCommand) {
  const session = navigator.mediaSession;
  if (!session) {
    return { show() {} };
  }
  let shownItem = null;

  // Most browsers give these controls only to a page whose media element plays.
  const silence = once(() =>
    Object.assign(new Audio(URL.createObjectURL(silentWaveFile())), {
      loop: true,
      volume: SILENCE.volume,
    }),
  );

  for (const [action, name] of Object.entries(COMMANDS)) {
    session.setActionHandler(action, () => onCommand({ name }));
  }
  session.setActionHandler('seekto', ({ seekTime }) =>
    onCommand({ name: 'seek', value: Math.round(seekTime * 1000) }),
  );

  function describe({ title, artist, album, artwork }) {
    const pictures = artwork ? [{ src: artwork }] : [];
    return new MediaMetadata({ title, artist, album, artwork: pictures });
  }

  function show({ item, isPlaying, positionMs }) {
    if (item !== shownItem) {
      shownItem = item;
      session.metadata = item && describe(item);
    }
    if (isPlaying) {
      silence()
        .play()
        .catch(() => {});
    } else {
      silence().pause();
    }
    session.playbackState = item ? (isPlaying ? 'playing' : 'paused') : 'none';
    if (item) {
      session.setPositionState({
        duration: item.durationMs / 1000,
        position: Math.min(positionMs, item.durationMs) / 1000,
      });
    }
  }
  return { show };
}
