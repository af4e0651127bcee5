import { canBeDecoded, suitsElement } from './tracks/deliveries.js';
import { framesToMs, msToFrames } from './units.js';
import { createBufferVoice } from './voices/bufferVoice.js';
import { createElementVoice } from './voices/elementVoice.js';
import { startHandover } from './voices/handover.js';

const TICK_MS = 250;

/**
 * The current track, the next one and the voices that sound them. Every pause,
 * seek or load fades out all that sounds and starts afresh with one voice.
 */
export function createDeck({ output, pool, platform, emit, onTick }) {
  let item = null;
  let gainDb = 0;
  let next = null;
  let restingFrame = 0;
  let wantsSound = false;
  let state = 'idle';
  let voice = null;
  let fading = null;
  let handover = null;

  const positionFrame = () => voice?.positionFrame() ?? restingFrame;

  function enter(newState) {
    state = newState;
    emit('state', { key: item?.key ?? null, state });
    onTick();
  }

  function silence() {
    restingFrame = positionFrame();
    handover?.cancel();
    voice?.stop();
    fading?.voice.stop();
    handover = voice = fading = null;
  }

  function settle(newState) {
    silence();
    wantsSound = false;
    enter(newState);
  }

  function openVoice(wanted, options) {
    const onSilent = finished => opened === voice && carryOn(finished);
    const common = { gainDb: wanted.gainDb, onSilent, ...options };
    const opened = canBeDecoded(wanted)
      ? createBufferVoice(output.mixer(), {
          ...common,
          audio: pool.audioOf(wanted),
        })
      : createElementVoice(output.mixer(), {
          ...common,
          source: wanted.source,
          platform,
        });
    return opened;
  }

  function carryOn(finished) {
    if (!finished) {
      cue(positionFrame(), 'buffering');
    } else if (handover?.isScheduled()) {
      handover.beginNow();
    } else {
      settle('idle');
      emit('ended', { key: item.key });
    }
  }

  async function follow(followed) {
    while (voice === followed) {
      await output.mixer().clock.sleep(TICK_MS);
      onTick();
    }
  }

  function advance({ join, incoming, tail }) {
    emit('advanced', {
      fromKey: item.key,
      toKey: next.item.key,
      fromPositionMs: framesToMs(join.outAtFrame),
      kindUsed: join.kind,
    });
    silence();
    fading = tail && { item, voice: tail, fromMs: framesToMs(join.outAtFrame) };
    [item, next, voice] = [next.item, null, incoming];
    gainDb = item.gainDb;
    enter('playing');
    follow(voice);
  }

  function planHandover() {
    handover?.cancel();
    handover = null;
    if (next && state === 'playing' && [item, next.item].every(canBeDecoded)) {
      handover = startHandover(output.mixer(), {
        outgoing: { voice, gainDb, audio: pool.audioOf(item) },
        plan: next.plan,
        openIncoming: fromFrame => openVoice(next.item, { fromFrame }),
        onBegun: advance,
      });
    }
  }

  // With the sound at hand nothing is awaited, so it starts ahead of the screen's redraw.
  async function startWhenReady(cued, waitingState) {
    const ifCued = newState => voice === cued && enter(newState);
    const waking = wantsSound ? output.wake(() => ifCued('blocked')) : null;
    if (cued.loading || waking) {
      enter(waitingState);
    }
    if (cued.loading) {
      await cued.loading;
    }
    if (voice !== cued || !wantsSound) {
      return ifCued('paused');
    }
    // A sleeping device's clock stands still, so the voice can be scheduled already.
    await Promise.all([cued.start(), waking]);
    if (voice === cued) {
      enter('playing');
      planHandover();
      follow(cued);
    }
  }

  function cue(fromFrame, waitingState) {
    silence();
    state = waitingState;
    const cued = openVoice(item, { fromFrame, gainDb });
    voice = cued;
    startWhenReady(cued, waitingState).catch(
      error => voice === cued && recover(error, waitingState),
    );
  }

  function recover({ name, kind }, waitingState) {
    if (name === 'NotAllowedError') {
      settle('blocked');
    } else if (!kind && canBeDecoded(item) && suitsElement(item.source)) {
      // An audio element knows formats that Web Audio does not, and forgives more damage.
      item = { ...item, failedToDecode: true };
      cue(positionFrame(), waitingState);
    } else {
      settle('idle');
      emit('error', { key: item.key, kind: kind ?? 'decode' });
    }
  }

  output.on('stalled', () => wantsSound && cue(positionFrame(), 'buffering'));

  const toFrame = positionMs => Math.max(0, msToFrames(positionMs));

  return {
    status: () => ({
      item,
      gainDb,
      nextItem: next?.item,
      fading: fading?.voice.isStopped() ? null : fading,
      wantsSound,
      state,
      positionMs: framesToMs(positionFrame()),
    }),
    setGainDb(decibels) {
      if (decibels !== gainDb) {
        gainDb = decibels;
        voice?.gains.setGainDb(decibels);
        planHandover();
      }
    },
    controls: {
      load(loaded, { positionMs = 0, play = true } = {}) {
        [item, gainDb, next, wantsSound] = [loaded, loaded.gainDb, null, play];
        cue(toFrame(positionMs), 'loading');
      },
      setNext(nextItem, plan) {
        next = nextItem && { item: nextItem, plan };
        planHandover();
        onTick();
      },
      play() {
        if (item && state !== 'playing') {
          wantsSound = true;
          cue(positionFrame(), 'buffering');
        }
      },
      pause: () => item && settle('paused'),
      seek: positionMs =>
        item && cue(toFrame(positionMs), wantsSound ? 'buffering' : 'paused'),
      stop() {
        settle('idle');
        item = next = null;
        onTick();
      },
    },
  };
}
