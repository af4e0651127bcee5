/** One sign-in's use of the platform's PushChannel. Its handlers end with it. */
export function openMessages({
  platform: { push, network },
  serverUrl,
  token,
  reachability,
  signal,
}) {
  let address;
  const endings = new Set([
    push.onMessage(message => {
      address = message.type === 'welcome' ? message.address : address;
    }),
    push.register({
      serverUrl,
      token,
      online: reachability.online,
      // The request's 401 is what leads back to Sign In.
      onRefused: reachability.check,
    }),
    // A socket does not survive a move between Wi-Fi and mobile data, and is slow to notice.
    network.subscribe((now, before) => {
      if (
        now.connected !== before.connected ||
        now.metered !== before.metered
      ) {
        push.reconnect();
      }
    }),
  ]);
  signal.addEventListener('abort', () => endings.forEach(end => end()));

  return {
    connected: push.connected,
    address: () => address,
    send: push.send,
    retry: push.retry,

    /** `welcome` comes with each new connection. Returns a function that stops listening sooner. */
    on(type, handler) {
      const stop = push.onMessage(
        message => message.type === type && handler(message),
      );
      endings.add(stop);
      return () => endings.delete(stop) && stop();
    },
  };
}
