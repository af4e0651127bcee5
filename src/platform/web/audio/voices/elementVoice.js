import { elementFileAt } from '../tracks/deliveries.js';
import { audioFailure } from '../tracks/fetchAudio.js';
import { framesToSeconds, msToFrames } from '../units.js';
import { createVoiceGains } from './voiceGains.js';

/**
 * A voice for what Web Audio cannot decode, and for a long file that a server without
 * ffmpeg cannot cut. It has no exact time, so it takes part in no transition.
 */
export function createElementVoice(
  mixer,
  { source, platform, fromFrame, gainDb, onSilent },
) {
  const gains = createVoiceGains(mixer, gainDb);
  const element = Object.assign(new Audio(), { crossOrigin: 'anonymous' });
  const node = mixer.context.createMediaElementSource(element);
  node.connect(gains.input);
  let file = null;
  let started = false;
  let stopped = false;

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
    const second = framesToSeconds(fromFrame);
    file = await elementFileAt(source, platform, second);
    element.src = file.url;
    element.currentTime = second - file.startSecond;
    await new Promise((resolve, reject) => {
      Object.assign(element, { oncanplay: resolve, onerror: reject });
    }).catch(explainFailure);
  }

  const fallSilent = finished => stopped || onSilent(finished);
  const isLastFile = () => file.nextSecond === Infinity;

  function positionSeconds() {
    const played = file.startSecond + element.currentTime;
    // A segment that ends short must not be opened again.
    return element.ended && !isLastFile()
      ? Math.max(played, file.nextSecond)
      : played;
  }

  return {
    loading: open(),
    gains,
    start() {
      started = true;
      element.onended = () => fallSilent(isLastFile());
      element.onerror = () => fallSilent(false);
      gains.fadeInAt(mixer.clock.now());
      // At its end, an element would start again from the beginning.
      return element.ended ? queueMicrotask(element.onended) : element.play();
    },
    positionFrame: () =>
      started ? msToFrames(positionSeconds() * 1000) : fromFrame,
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
