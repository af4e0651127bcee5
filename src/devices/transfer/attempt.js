const RECONNECT_EVERY_MS = 1000;

/**
 * One side of one transfer. It gathers the subscriptions and timers that `until` is given,
 * and `end` stops them all.
 */
export function createAttempt(signal) {
  const endings = [];
  const end = () => endings.splice(0).forEach(stop => stop());
  signal.addEventListener('abort', end);
  endings.push(() => signal.removeEventListener('abort', end));
  return {
    end,
    until: (...stops) => endings.push(...stops),
    isOver: () => endings.length === 0,
  };
}

/** Calls `onOutcome` with what `device` reports of transfer `id`, or with `offline` or `reconnecting` if its socket goes. */
export const onOutcomes = (messages, { id, device }, onOutcome) => [
  messages.on(
    'transferOutcome',
    message => message.id === id && onOutcome(message.outcome, message.from),
  ),
  messages.on(
    'left',
    ({ address, isReconnecting }) =>
      address === device.address &&
      onOutcome(isReconnecting ? 'reconnecting' : 'offline'),
  ),
];

export const answer = (messages, { id, from }, outcome) =>
  messages.send({ type: 'transferOutcome', id, to: from.address, outcome });

export const showOutcome = (toasts, outcome, { name }) =>
  toasts.show({ text: `devices:outcome.${outcome}`, values: { name } });

/** While a move is open, neither side sits out the socket's long waits. Returns the function that stops this. */
export function hurryReconnection({ clock }, messages) {
  let cancel;
  function plan() {
    cancel = clock.after(RECONNECT_EVERY_MS, () => {
      plan();
      messages.retry();
    });
  }
  plan();
  return () => cancel();
}
