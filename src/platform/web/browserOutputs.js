import { createStore } from '../../storage/store.js';

const SYSTEM_DEFAULT = '';
// Other names for a device that is also listed under its own.
const ALIASES = ['default', 'communications'];

/** The computer's audio outputs. Null where a page cannot choose one: on plain http, and outside Chromium. */
export function createBrowserOutputs() {
  const { mediaDevices } = navigator;
  if (!mediaDevices || !AudioContext.prototype.setSinkId) {
    return null;
  }
  const state = createStore({
    outputs: [],
    chosenId: SYSTEM_DEFAULT,
    areHidden: false,
  });
  let context;

  async function choose(id) {
    await context?.setSinkId(id);
    state.merge({ chosenId: id });
  }

  async function refresh() {
    const devices = (await mediaDevices.enumerateDevices()).filter(
      ({ kind }) => kind === 'audiooutput',
    );
    const outputs = devices
      .filter(({ deviceId, label }) => label && !ALIASES.includes(deviceId))
      .map(({ deviceId, label }) => ({ id: deviceId, name: label }));
    state.merge({ outputs, areHidden: devices.some(({ label }) => !label) });
    if (!outputs.some(({ id }) => id === state.get().chosenId)) {
      await choose(SYSTEM_DEFAULT);
    }
  }

  mediaDevices.addEventListener('devicechange', refresh);
  refresh();

  return {
    state,
    choose,

    /** A page is told of outputs only once it may use the microphone. */
    async reveal() {
      const microphone = await mediaDevices.getUserMedia({ audio: true });
      microphone.getTracks().forEach(track => track.stop());
      await refresh();
    },

    createContext(options) {
      context = new AudioContext({ ...options, sinkId: state.get().chosenId });
      return context;
    },
  };
}
