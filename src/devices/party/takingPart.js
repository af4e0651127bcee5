import * as requests from './partyApi.js';

/** What anyone at a party can do, a visitor too. Whatever shows no toast of its own rejects on failure. */
export function takePart({ party: { state, call }, toasts }) {
  state.subscribe(now => now || toasts.withdraw('party:removed'));

  return {
    state,
    refresh: () => call(requests.fetchParty),
    leave: () => call(requests.leaveParty),
    vote: ({ id }, isFor) => call(requests.voteAtParty, id, isFor),

    add: ({ id, title }) =>
      call(requests.addToParty, id).then(
        () => toasts.show({ text: 'party:added', values: { title } }),
        toasts.showFailure,
      ),

    /** The entry goes at once, and comes back if the server does not hear of it. */
    remove({ id }) {
      const before = state.get();
      const queue = before.queue.filter(entry => entry.id !== id);
      state.merge({ queue });
      const removal = call(requests.removeFromParty, id);
      toasts.show({
        text: 'party:removed',
        values: { count: 1 },
        addsUp: true,
        undo: () =>
          removal
            .then(() => call(requests.restoreToParty, id))
            .catch(toasts.showFailure),
      });
      return removal.catch(error => {
        state.update(now => (now?.queue === queue ? before : now));
        toasts.showFailure(error);
      });
    },
  };
}
