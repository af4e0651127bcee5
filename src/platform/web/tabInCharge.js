import { createStore } from '../../storage/store.js';

/**
 * A store that is true in the tab that was used last, which is the one that a browser never
 * puts to sleep. Web Locks would not do: plain http lacks them.
 */
export function watchTabInCharge() {
  const inCharge = createStore(true);
  const otherTabs = new BroadcastChannel('woodnote-tabs');
  let ownClaim = 0;
  let latestClaim = 0;

  function claim() {
    // The fraction settles a tie between tabs that claim at the same moment.
    ownClaim = Math.max(Date.now(), latestClaim + 1) + Math.random();
    otherTabs.postMessage(ownClaim);
    inCharge.set(true);
  }

  function resign() {
    if (inCharge.get()) {
      inCharge.set(false);
      otherTabs.postMessage(null);
    }
  }

  otherTabs.addEventListener('message', ({ data: otherClaim }) => {
    if (otherClaim === null) {
      claim();
    } else if (otherClaim > ownClaim) {
      latestClaim = Math.max(latestClaim, otherClaim);
      inCharge.set(false);
    }
  });
  window.addEventListener('focus', claim);
  window.addEventListener('pageshow', claim);
  window.addEventListener('pagehide', resign);
  claim();
  return inCharge;
}
