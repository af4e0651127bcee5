import noop from 'lodash/noop.js';
import { WATCH_COVER_PX, watchMessage } from './watchMessage.js';

/**
 * An Apple Watch. The snapshot goes as the application context, which iOS delivers when it
 * sees fit. So an open watch app also gets it as a message, which has no room for a cover.
 */
export function createAppleWatch({ watchConnectivity, clock }) {
  const {
    watchEvents,
    getIsWatchAppInstalled,
    sendMessage,
    updateApplicationContext,
  } = watchConnectivity;
  return {
    coverPx: WATCH_COVER_PX,
    findName: async () =>
      (await getIsWatchAppInstalled()) ? 'Apple Watch' : null,

    async show(snapshot) {
      if (await getIsWatchAppInstalled()) {
        const sentAtMs = clock.now();
        // As text, because neither can hold a null.
        const news = shown => ({ snapshot: watchMessage(shown), sentAtMs });
        sendMessage(news({ ...snapshot, cover: '' }), noop, noop);
        updateApplicationContext(news(snapshot));
      }
    },

    /** The library holds the messages that come before this. */
    onCommand(obey) {
      watchEvents.on('message', ({ name, value, sentAtMs }, reply) => {
        reply?.({});
        obey({ name, value, sentAtMs });
      });
    },
  };
}
