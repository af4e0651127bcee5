import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { CLOSE_CODES, HEARTBEAT_MS } from '../../protocol/socket.js';
import { createSocketChannel } from '../../src/api/socketChannel.js';
import { createStore } from '../../src/storage/store.js';

const HOUR_MS = 3_600_000;

function register() {
  const clock = createFakeClock();
  const sockets = [];
  function openSocket(url) {
    const socket = {
      url,
      sent: [],
      send: text => socket.sent.push(JSON.parse(text)),
      close: () => (socket.isClosed = true),
      say: message => socket.onmessage({ data: JSON.stringify(message) }),
      welcome() {
        socket.onopen();
        socket.say({ type: 'welcome', address: `socket-${sockets.length}` });
      },
    };
    sockets.push(socket);
    return socket;
  }
  const channel = createSocketChannel({ clock, random: () => 0, openSocket });
  const signIn = {
    serverUrl: 'https://nas/music',
    token: 'secret',
    online: createStore(true),
    onRefused: jest.fn(),
  };
  const unregister = channel.register(signIn);
  return { ...signIn, clock, sockets, channel, unregister };
}

describe('the socket channel', () => {
  it('sends the token in its first message, and nothing until it is welcomed', () => {
    const { sockets, channel } = register();
    expect(sockets[0].url).toBe('wss://nas/music/api/socket');
    expect(channel.send({ type: 'early' })).toBe(false);
    sockets[0].welcome();
    expect(channel.send({ type: 'later' })).toBe(true);
    expect(sockets[0].sent).toEqual([
      { type: 'hello', token: 'secret' },
      { type: 'later' },
    ]);
  });

  it('closes, unannounced, a socket that opens after it was given up on', () => {
    const { sockets, channel } = register();
    channel.reconnect();
    sockets[1].welcome();
    sockets[0].isClosed = false;
    sockets[0].onopen();
    expect(sockets[0]).toMatchObject({ sent: [], isClosed: true });
    expect(channel.connected.get()).toBe(true);
  });

  it('replaces a socket that has gone quiet, and names it', () => {
    const { sockets, clock, channel } = register();
    sockets[0].welcome();
    for (let beats = 0; beats < 10; beats += 1) {
      clock.advance(HEARTBEAT_MS);
      sockets[0].say({ type: 'heartbeat' });
    }
    expect(sockets).toHaveLength(1);
    clock.advance(3 * HEARTBEAT_MS);
    expect([channel.connected.get(), sockets[0].isClosed]).toEqual([
      false,
      true,
    ]);
    sockets[1].welcome();
    sockets[0].onclose({ code: 1006 });
    expect(sockets[1].sent[0].replaces).toBe('socket-1');
    expect(channel.connected.get()).toBe(true);
  });

  it('seldom tries a socket that has never opened', () => {
    const { sockets, clock } = register();
    clock.advance(HOUR_MS);
    expect(sockets).toHaveLength(8);
  });

  it('rests while the server is out of reach, and returns with it', () => {
    const { sockets, clock, online } = register();
    sockets[0].welcome();
    online.set(false);
    sockets[0].onclose({ code: 1006 });
    clock.advance(HOUR_MS);
    expect(sockets).toHaveLength(1);
    online.set(true);
    expect(sockets).toHaveLength(2);
  });

  it('says when the server has ended the session', () => {
    const { sockets, onRefused } = register();
    sockets[0].onclose({ code: CLOSE_CODES.signInNeeded });
    expect(onRefused).toHaveBeenCalledTimes(1);
  });

  it('passes on only messages, and none after sign-out', () => {
    const { sockets, clock, channel, unregister } = register();
    const heard = [];
    sockets[0].welcome();
    channel.onMessage(({ type }) => heard.push(type));
    sockets[0].onmessage({ data: '<html>' });
    sockets[0].say({ type: 'party' });
    unregister();
    sockets[0].say({ type: 'transfer' });
    clock.advance(HOUR_MS);
    expect([heard, sockets.length]).toEqual([['party'], 1]);
  });
});
