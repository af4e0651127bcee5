/**
 * Returns the function that calls a transfer off. Word of it is lost while either
 * device is between two sockets, and both would play, so it is given again.
 */
export function createCallOff(messages) {
  let latest = null;

  function callOff(id, address) {
    latest = { type: 'transferCancel', id, to: address };
    messages.send(latest);
  }

  messages.on('welcome', () => latest && messages.send(latest));
  messages.on('transferOutcome', ({ id, from }) => {
    if (id === latest?.id && from.address !== latest.to) {
      callOff(id, from.address);
    }
  });
  return callOff;
}
