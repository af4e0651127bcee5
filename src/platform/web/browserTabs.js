/** Lets the tabs of one browser tell each other when they begin to make sound, with or without a server. */
export function createBrowserTabs() {
  const otherTabs = new BroadcastChannel('woodnote-sound');
  return {
    announceSound: () => otherTabs.postMessage(null),
    onSound(handler) {
      otherTabs.addEventListener('message', handler);
      return () => otherTabs.removeEventListener('message', handler);
    },
  };
}
