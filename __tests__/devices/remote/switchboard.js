import { createFakePushChannel } from '../../../dev/fakes/fakePushChannel.js';
import { aTrack } from '../../playback/support/testPlayer.js';

/** Joins fake PushChannels as the server would. A message that `loses` picks never arrives. */
export function createSwitchboard() {
  const online = new Set();
  const board = { loses: () => false, carried: [] };
  let socketCount = 0;

  const deliver = (line, message) =>
    Promise.resolve(JSON.stringify(message)).then(
      text => online.has(line) && line.push.emit(JSON.parse(text)),
    );
  const tellAll = message => online.forEach(line => deliver(line, message));
  const nameOf = ({ name, address }) => ({ id: name, name, address });

  function sendList() {
    const devices = [...online].map(line => ({
      ...nameOf(line),
      kind: 'tablet',
      playing: line.playing,
      isActive: Boolean(line.playing?.isPlaying),
    }));
    for (const line of online) {
      const seen = devices.filter(({ id }) => !line.isTv || id === line.name);
      deliver(line, { type: 'devices', devices: seen });
    }
  }

  function relay(sender, { to, ...message }) {
    const tracks = (message.playback?.items ?? []).map(({ trackId }) =>
      aTrack(Number(trackId)),
    );
    for (const address of [to].flat()) {
      const receiver = [...online].find(line => line.address === address);
      if (!receiver) {
        deliver(sender, { type: 'left', address });
      } else if (!board.loses(message)) {
        deliver(receiver, { ...message, tracks, from: nameOf(sender) });
      }
    }
  }

  board.openLine = (name, { isTv } = {}) => {
    const fake = createFakePushChannel();
    const line = { name, isTv };

    function connect() {
      socketCount += 1;
      online.add(
        Object.assign(line, {
          address: `socket-${socketCount}`,
          playing: null,
        }),
      );
      fake.connected.set(true);
      fake.emit({ type: 'welcome', address: line.address });
      sendList();
    }

    function disconnect({ isReconnecting } = {}) {
      online.delete(line);
      fake.disconnect();
      tellAll({ type: 'left', address: line.address, isReconnecting });
      sendList();
    }

    function send(message) {
      if (online.has(line)) {
        board.carried.push(message);
        if (message.type === 'status') {
          line.playing = message.playing;
          sendList();
        } else {
          relay(line, message);
        }
      }
      return online.has(line);
    }

    function register() {
      connect();
      return disconnect;
    }
    line.push = {
      ...fake,
      register,
      connect,
      disconnect,
      send,
      retry() {},
      reconnect() {},
    };
    return line.push;
  };
  return board;
}
