import mitt from 'mitt';
import { Event } from 'react-native-track-player/lib/src/constants/Event.js';

function createFakeCommands(clock) {
  const held = [];
  const answers = [];
  const takers = [];
  const handOver = () =>
    held.length > 0 && takers.length > 0 && takers.shift()(held.shift());
  const commands = {
    timesKeptAwake: 0,
    next: () =>
      new Promise(resolve => {
        takers.push(resolve);
        handOver();
      }),
    finish: (id, reason) => answers[id](reason),
    stayAwake() {
      commands.timesKeptAwake += 1;
    },
  };
  const post = (name, fields) =>
    new Promise(resolve => {
      const id = String(answers.push(resolve) - 1);
      held.push({ ...fields, id, name, sentAtMs: String(clock.now()) });
      handOver();
    });
  return { commands, post };
}

/** Stand-ins for the native halves of watch, widgets, voice and focus, and the `outside` world that drives them. */
export function createFakeCompanionModules({ os, clock }) {
  const events = mitt();
  const { commands, post } = createFakeCommands(clock);
  const outside = {
    post,
    focus: {},
    hasWatch: true,
    onWidget: [],
    onWatch: [],
    onOpenWatch: [],
    openApp: () => events.emit('change', 'active'),
    refusePlaybackService: () =>
      events.emit(Event.PlayerError, {
        code: 'android-foreground-service-start-not-allowed',
      }),
    pressOnWatch: (name, value, reply) =>
      os === 'ios'
        ? events.emit('message', [
            { name, value, sentAtMs: clock.now() },
            reply,
          ])
        : post(name, { value }),
  };
  const showOnWatch = json => outside.onWatch.push(JSON.parse(json));

  const modules = {
    commands,
    appState: { addEventListener: events.on },
    trackPlayer: { Event, addEventListener: events.on },
    focus: { read: async () => outside.focus },
    widgets: { show: json => outside.onWidget.push(JSON.parse(json)) },
    ...{
      ios: {
        watchConnectivity: {
          watchEvents: {
            on: (name, handler) => events.on(name, given => handler(...given)),
          },
          getIsWatchAppInstalled: async () => outside.hasWatch,
          updateApplicationContext: ({ snapshot }) => showOnWatch(snapshot),
          sendMessage: ({ snapshot }) =>
            outside.onOpenWatch.push(JSON.parse(snapshot)),
        },
      },
      android: {
        wear: {
          findName: async () => (outside.hasWatch ? 'Round watch' : null),
          show: json => outside.hasWatch && showOnWatch(json),
        },
      },
    }[os],
  };
  return { modules, outside };
}
