import { createStore } from '../../storage/store.js';

/** The screen that a link asks for, kept in `requested` until the navigator has opened it. */
export function createScreenRequests({ account, sheets }) {
  const requested = createStore(null);
  let afterSignIn = null;

  function request(screen) {
    sheets.close();
    requested.set(screen);
  }

  account.listener.subscribe(listener => {
    if (listener && afterSignIn) {
      request(afterSignIn);
      afterSignIn = null;
    }
  });

  return {
    requested,
    /** A `screen` needs a sign-in. Failing that, Server Connect opens with the `address` typed in. */
    open({ screen, address }) {
      if (screen && account.listener.get()) {
        request(screen);
      } else if (address !== undefined) {
        afterSignIn = screen;
        request({ name: 'ServerConnect', params: { address } });
      }
    },
  };
}
