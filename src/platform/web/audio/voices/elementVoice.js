import { audioFailure } from '../tracks/fetchAudio.js';
import { framesToSeconds, msToFrames } from '../units.js';
import { createVoiceGains } from './voiceGains.js';

/**
 * A voice for a file that is too long to decode and cannot be cut, because the
 * server has no ffmpeg. It has no exact time, so it takes part in no transition.
 */
export function createElementVoice(
  mixer,
  { source, platform, fromFrame, gainDb, onSilent },
) {
  const gains = createVoiceGains(mixer, gainDb);
  const element = Object.assign(new Audio(), { crossOrigin: 'anonymous' });
  const node = mixer.context.createMediaElementSource(element);
  node.connect(gains.input);
  let started = false;
  let stopped = false;

  const findUrl = async () =>
    source.localFiles
      ? URL.createObjectURL(await platform.files.read(source.localFiles[0]))
      : source.url('/stream', {});

  // An element reports a lost server, a refusal and a bad file alike.
  async function explainFailure() {
    if (!source.localFiles) {
      await platform.fetchAudio(element.src, {
        headers: { Range: 'bytes=0-0' },
      });
    }
    throw audioFailure('decode');
  }

  async function open() {
    element.src = await findUrl();
    element.currentTime = framesToSeconds(fromFrame);
    await new Promise((resolve, reject) => {
      Object.assign(element, { oncanplay: resolve, onerror: reject });
    }).catch(explainFailure);
  }

  const fallSilent = finished => stopped || onSilent(finished);

  return {
    loading: open(),
    gains,
    start() {
      started = true;
      element.onended = () => fallSilent(true);
      element.onerror = () => fallSilent(false);
      gains.fadeInAt(mixer.clock.now());
      // At its end, an element would start again from the beginning.
      return element.ended ? queueMicrotask(element.onended) : element.play();
    },
    positionFrame: () =>
      started ? msToFrames(element.currentTime * 1000) : fromFrame,
    async stop() {
      stopped = true;
      await gains.close();
      URL.revokeObjectURL(element.src);
      element.removeAttribute('src');
      element.load();
      node.disconnect();
    },
  };
}
