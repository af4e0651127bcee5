// Runs in the page: does to a player what a phone does, as WebKit's and Chromium's source describe it.
function installPhone() {
  const { play, pause } = HTMLMediaElement.prototype;
  const { suspend, resume } = AudioContext.prototype;
  const phone = { contexts: [], keys: {}, positions: [] };
  const context = () => phone.contexts.at(-1);
  const claimState = value =>
    Object.defineProperty(context(), 'state', { value, configurable: true });
  const notToResume = new Set();

  navigator.audioSession = { type: 'auto' };
  Object.assign(navigator.mediaSession, {
    setActionHandler: (action, handler) => (phone.keys[action] = handler),
    setPositionState: position => phone.positions.push(position),
  });
  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      phone.contexts.push(this);
    }
    suspend() {
      notToResume.add(this);
      return super.suspend();
    }
    close() {
      delete this.state;
      return super.close();
    }
  };
  Object.assign(HTMLMediaElement.prototype, {
    play() {
      phone.element = this;
      return play.call(this);
    },
    pause() {
      notToResume.add(this);
      pause.call(this);
    },
  });

  function stopAll() {
    pause.call(phone.element);
    return suspend.call(context());
  }

  async function interrupt() {
    notToResume.clear();
    if (phone.element.paused) {
      notToResume.add(phone.element);
    }
    claimState('interrupted');
    await stopAll();
    context().dispatchEvent(new Event('statechange'));
  }

  window.phone = Object.assign(phone, {
    lockIos: () => navigator.audioSession.type === 'playback' || interrupt(),
    unplugIos: stopAll,
    startIosCall: interrupt,
    endIosCall() {
      delete context().state;
      if (!notToResume.has(context())) {
        resume.call(context());
      }
      if (!notToResume.has(phone.element)) {
        play.call(phone.element).catch(() => {});
      }
    },
    startAndroidCall: () => pause.call(phone.element),
    endAndroidCall: () => play.call(phone.element).catch(() => {}),
    freezeClock(state) {
      claimState(state).resume = async () => {};
      return suspend.call(context());
    },
    press: action => phone.keys[action](),
  });
}

/** Call before the page loads. Returns `phone(name, argument)`, which makes the named thing happen. */
export async function imitatePhone(page) {
  await page.addInitScript(installPhone);
  return (...call) =>
    page.evaluate(([name, argument]) => window.phone[name](argument), call);
}
