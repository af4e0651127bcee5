import { expect } from '@playwright/test';

// Runs in the page: whatever connects to the speakers also feeds a meter.
function installMeter() {
  const meters = new Map();
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (target, ...rest) {
    if (
      target instanceof AudioDestinationNode &&
      this.context instanceof AudioContext
    ) {
      if (!meters.has(target)) {
        meters.set(target, this.context.createAnalyser());
      }
      connect.call(this, meters.get(target));
    }
    return connect.call(this, target, ...rest);
  };
  window.peakAtSpeakers = () => {
    const peaks = [...meters.values()]
      .filter(meter => meter.context.state === 'running')
      .map(meter => {
        const samples = new Float32Array(meter.fftSize);
        meter.getFloatTimeDomainData(samples);
        return Math.max(...samples.map(Math.abs));
      });
    return Math.max(0, ...peaks);
  };
}

/** Call before the page loads. `peak` is the loudest sample now reaching the speakers, from 0 to 1. */
export async function tapSound(page) {
  await page.addInitScript(installMeter);
  const peak = () => page.evaluate(() => window.peakAtSpeakers());
  return {
    peak,
    /** A tone's level, read neither during a fade nor while the player waits for more sound. */
    async steadyPeak() {
      const peaks = [0, 0];
      await expect(async () => {
        const latest = await peak();
        const earlier = peaks.slice(-2);
        peaks.push(latest);
        expect(latest).toBeGreaterThan(0.005);
        earlier.forEach(one => expect(one / latest).toBeCloseTo(1, 2));
      }).toPass({ intervals: [100] });
      return peaks.at(-1);
    },
    expectSound: () =>
      expect.poll(peak, { intervals: [100] }).toBeGreaterThan(0.005),
    expectSilence: () =>
      expect.poll(peak, { intervals: [100] }).toBeLessThan(0.0001),
  };
}

/** Listens at several devices. `expectSoundFrom` waits until the pages that it is given sound, and no others. */
export async function tapSounds(pages) {
  const sounds = await Promise.all(pages.map(tapSound));
  const soundOf = page => sounds[pages.indexOf(page)];
  return {
    soundOf,
    async expectSoundFrom(...sounding) {
      const others = pages.filter(page => !sounding.includes(page));
      await Promise.all(sounding.map(page => soundOf(page).expectSound()));
      await Promise.all(others.map(page => soundOf(page).expectSilence()));
    },
  };
}
