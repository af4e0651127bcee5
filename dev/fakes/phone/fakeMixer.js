const TICK_MS = 50;

function gainAt(curve, progress) {
  const place = progress * (curve.length - 1);
  const before = Math.min(Math.floor(place), curve.length - 2);
  return curve[before] + (curve[before + 1] - curve[before]) * (place - before);
}

/** Our native mixer, beside a fake native player. Methods named in `failing` reject. */
export function createFakeMixer({ os, clock, player }) {
  const desk = {
    sound: null,
    volume: 1,
    mainFade: 1,
    tail: null,
    requests: {},
    failing: new Set(),
    isEffectBroken: false,
    hasSpatialHeadphones: false,
  };

  const tailPositionMs = ({ fromMs, since, rate }) =>
    fromMs + (clock.now() - since) * rate;

  function gainDbOf(url) {
    const { gainDb = 0, nextUrl, nextGainDb, gainsDb } = desk.sound ?? {};
    const ownDb = url === nextUrl ? nextGainDb : gainDb;
    // ExoPlayer's volume stops at full, and an equalizer of equal steps is a gain.
    const liftDb = new Set(gainsDb).size === 1 ? gainsDb[0] : 0;
    return os === 'android' ? Math.min(ownDb, 0) + liftDb : ownDb;
  }

  async function waitUntil(isDone) {
    const { tail } = desk;
    while (tail && desk.tail === tail) {
      if (isDone(tail)) {
        return tail;
      }
      await new Promise(resolve => clock.after(TICK_MS, resolve));
    }
    throw new Error('The tail was dropped');
  }

  const methods = {
    setSound(sound) {
      const needsEffect = sound.gainsDb.some(
        gainDb => os === 'android' || gainDb !== 0,
      );
      if (needsEffect && desk.isEffectBroken) {
        throw new Error('The effect could not be made');
      }
      desk.sound = sound;
    },
    setVolume(volume) {
      desk.volume = volume;
      player.volume = 1;
    },
    dropTail: () => Object.assign(desk, { tail: null, mainFade: 1 }),

    async takeOver({ url, atMs }) {
      desk.tail = {
        url,
        gainDb: gainDbOf(url),
        fade: 0,
        durationMs: player.track().duration * 1000,
      };
      const tail = await waitUntil(() => player.positionMs >= atMs);
      Object.assign(tail, {
        fromMs: player.positionMs,
        since: clock.now(),
        rate: 1,
        fade: 1,
      });
      desk.mainFade = 0;
    },

    async bringIn({ outAtMs, inAtMs, overlapMs, outRate }) {
      const tail = await waitUntil(
        each =>
          tailPositionMs(each) >=
          (player.isSounding() ? outAtMs : each.durationMs),
      );
      Object.assign(tail, {
        fromMs: tailPositionMs(tail),
        since: clock.now(),
        rate: outRate,
      });
      player.positionMs = player.isSounding() ? inAtMs : player.positionMs;
      return overlapMs - (tail.fromMs - outAtMs);
    },

    async crossfade({ durationMs, outCurve, inCurve }) {
      const startedAt = clock.now();
      await waitUntil(tail => {
        const progress = Math.min(1, (clock.now() - startedAt) / durationMs);
        tail.fade = gainAt(outCurve, progress);
        desk.mainFade = gainAt(inCurve, progress);
        return progress === 1;
      });
    },
  };

  const mixer = { canSpatialize: () => desk.hasSpatialHeadphones };
  for (const [name, method] of Object.entries(methods)) {
    mixer[name] = async request => {
      if (desk.failing.has(name)) {
        throw new Error(`${name} failed`);
      }
      desk.requests[name] = request;
      return method(request);
    };
  }

  /** What comes out of the phone, the outgoing track first. */
  function heard() {
    const { tail, volume, mainFade } = desk;
    const voices = [
      tail &&
        tailPositionMs(tail) < tail.durationMs && {
          url: tail.url,
          positionMs: tailPositionMs(tail),
          level: volume * tail.fade,
          gainDb: tail.gainDb,
          rate: tail.rate,
        },
      player.isSounding() && {
        url: player.track().url,
        positionMs: player.positionMs,
        level: player.volume * volume * mainFade,
        gainDb: gainDbOf(player.track().url),
        rate: 1,
      },
    ];
    return voices.filter(voice => voice && voice.level > 0);
  }

  return { mixer, desk, heard };
}
