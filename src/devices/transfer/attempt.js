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

/** Calls `onOutcome` with what `device` reports of transfer `id`, or with `offline` if it leaves. */
export const onOutcomes = (messages, { id, device }, onOutcome) => [
  messages.on(
    'transferOutcome',
    message => message.id === id && onOutcome(message.outcome, message.from),
  ),
  messages.on(
    'left',
    ({ address }) => address === device.address && onOutcome('offline'),
  ),
];

export const answer = (messages, { id, from }, outcome) =>
  messages.send({ type: 'transferOutcome', id, to: from.address, outcome });

export const showOutcome = (toasts, outcome, { name }) =>
  toasts.show({ text: `devices:outcome.${outcome}`, values: { name } });
