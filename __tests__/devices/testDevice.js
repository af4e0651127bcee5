import { setMaxListeners } from 'node:events';
import { openMessages } from '../../src/account/messages.js';
import { createStore } from '../../src/storage/store.js';
import { startPlayer } from '../playback/support/testPlayer.js';

/** The real player and `parts`, made in order, over the fake engine and the fake PushChannel. */
export function startDevice(parts, options) {
  const device = startPlayer(options);
  setMaxListeners(100, device.signal);
  Object.assign(device, {
    messages: openMessages(device),
    session: createStore({ deviceId: 'own-session' }),
    push: device.platform.push,
    sent: type => device.push.sent.filter(message => message.type === type),
    toast: () => device.toasts.current.get()?.text,
  });
  for (const [name, create] of Object.entries(parts)) {
    device[name] = create(device);
  }
  return device;
}
